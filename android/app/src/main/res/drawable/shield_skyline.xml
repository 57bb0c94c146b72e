<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="390dp"
  android:height="140dp"
  android:viewportWidth="390"
  android:viewportHeight="140">
  <group android:translateY="-150">
    <path
      android:fillAlpha="0.4"
      android:fillColor="@color/shield_skyline"
      android:pathData="M0,206c70,-20 130,22 210,26s120,-18 180,-12v70H0z" />
    <path
      android:fillColor="@color/shield_skyline"
      android:pathData="M284,214c-9,-22 14,-32 28,-46c14,14 37,24 28,46zM311.2,158h1.6v12h-1.6zM278,213h68v48h-68z" />
    <path
      android:fillColor="@color/shield_skyline"
      android:pathData="M256,232c-3,-9 6,-13 11,-19c5,6 14,10 11,19v28h-22zM356,260v-66h-3v-4h4v-20l5,-17l5,17v20h4v4h-3v66zM346,234h12v26h-12z" />
    <path
      android:fillColor="@color/shield_skyline"
      android:pathData="M0,250c80,-20 150,6 230,2s110,-8 160,-4v42H0z" />
    <path
      android:fillColor="@color/brand_gold"
      android:pathData="M291,246v-12c0,-4 3,-6 5,-8c2,2 5,4 5,8v12zM307,246v-12c0,-4 3,-6 5,-8c2,2 5,4 5,8v12zM323,246v-12c0,-4 3,-6 5,-8c2,2 5,4 5,8v12z" />
  </group>
</vector>
