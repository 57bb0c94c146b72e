<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="44dp"
  android:height="28dp"
  android:viewportWidth="44"
  android:viewportHeight="28">
  <path
    android:pathData="M9.75,14a12.25,12.25 0 1,0 24.5,0a12.25,12.25 0 1,0 -24.5,0z"
    android:strokeColor="@color/outline"
    android:strokeWidth="1.5" />
</vector>
