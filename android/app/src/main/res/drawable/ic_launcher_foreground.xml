<?xml version="1.0" encoding="utf-8"?>
<!-- The logo fits the 66 dp circle that every launcher mask leaves visible. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:scaleX="0.55"
    android:scaleY="0.55"
    android:translateX="27.6"
    android:translateY="26">
    <path
      android:pathData="M22,84V50c0,-18 14,-26 26,-38c12,12 26,20 26,38v34"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="6" />
    <path
      android:pathData="M38,54a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z"
      android:strokeColor="@color/brand_gold"
      android:strokeWidth="6" />
  </group>
</vector>
