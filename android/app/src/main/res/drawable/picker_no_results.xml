<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="64dp"
  android:height="64dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <path
    android:fillColor="@color/surface_tint"
    android:pathData="M0,32a32,32 0 1,0 64,0a32,32 0 1,0 -64,0z" />
  <path
    android:pathData="M21,30a9,9 0 1,0 18,0a9,9 0 1,0 -18,0zM36.5,36.5l6.5,6.5"
    android:strokeColor="@color/primary"
    android:strokeLineCap="round"
    android:strokeWidth="2.2" />
</vector>
