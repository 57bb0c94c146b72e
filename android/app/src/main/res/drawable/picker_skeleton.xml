<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="200dp"
  android:height="192dp"
  android:autoMirrored="true"
  android:viewportWidth="200"
  android:viewportHeight="192">
  <path
    android:fillColor="@color/surface_tint"
    android:pathData="M12,32a20,20 0 1,0 40,0a20,20 0 1,0 -40,0zM70,26h110a6,6 0 0,1 0,12h-110a6,6 0 0,1 0,-12z" />
  <path
    android:fillColor="@color/surface_tint"
    android:pathData="M12,96a20,20 0 1,0 40,0a20,20 0 1,0 -40,0zM70,90h70a6,6 0 0,1 0,12h-70a6,6 0 0,1 0,-12z" />
  <path
    android:fillColor="@color/surface_tint"
    android:pathData="M12,160a20,20 0 1,0 40,0a20,20 0 1,0 -40,0zM70,154h94a6,6 0 0,1 0,12h-94a6,6 0 0,1 0,-12z" />
</vector>
