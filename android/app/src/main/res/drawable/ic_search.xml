<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="20dp"
  android:height="20dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M3,10.5a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0zM16,16l5,5"
    android:strokeColor="@color/text_muted"
    android:strokeLineCap="round"
    android:strokeWidth="2" />
</vector>
