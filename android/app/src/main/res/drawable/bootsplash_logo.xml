<?xml version="1.0" encoding="utf-8"?>
<!-- The splash screen draws its icon at 288 dp, which makes the centred logo 96 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="288"
  android:viewportHeight="288">
  <group
    android:translateX="96"
    android:translateY="96">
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
