<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android"
  android:shape="oval">
  <size android:width="40dp" android:height="40dp" />
  <solid android:color="@color/surface_tint" />
</shape>
