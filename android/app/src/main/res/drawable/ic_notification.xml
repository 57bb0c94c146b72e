<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <path
    android:pathData="M22,84V50c0,-18 14,-26 26,-38c12,12 26,20 26,38v34"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="8" />
  <path
    android:pathData="M38,54a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z"
    android:strokeColor="#FFFFFF"
    android:strokeWidth="8" />
</vector>
