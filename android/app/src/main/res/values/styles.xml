<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/primary</item>
    <!-- Tints the date and time pickers, text cursors and selection handles. -->
    <item name="colorAccent">@color/primary</item>
    <item name="android:windowBackground">@color/background</item>
    <!-- Text fields draw their own border and padding. -->
    <item name="editTextBackground">@android:color/transparent</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>

  <style name="BootTheme" parent="Theme.BootSplash">
    <item name="bootSplashBackground">@color/brand_green</item>
    <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
    <item name="darkContentBarsStyle">false</item>
    <item name="postBootSplashTheme">@style/AppTheme</item>
  </style>

  <style name="FlatButton" parent="android:Widget.Material.Button.Borderless">
    <item name="android:minHeight">52dp</item>
    <item name="android:paddingStart">16dp</item>
    <item name="android:paddingEnd">16dp</item>
    <item name="android:textAllCaps">false</item>
    <item name="android:textSize">15sp</item>
  </style>
</resources>
