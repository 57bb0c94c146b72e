<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="44dp"
  android:height="28dp"
  android:viewportWidth="44"
  android:viewportHeight="28">
  <path
    android:fillColor="@color/primary"
    android:pathData="M9,14a13,13 0 1,0 26,0a13,13 0 1,0 -26,0z" />
  <path
    android:pathData="M16.5,14.5l3.5,3.5l7.5,-7.5"
    android:strokeColor="@color/on_primary"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2.2" />
</vector>
