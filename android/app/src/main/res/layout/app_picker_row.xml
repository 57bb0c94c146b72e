<?xml version="1.0" encoding="utf-8"?>
<CheckedTextView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:checkMark="@drawable/picker_check_mark"
  android:drawablePadding="12dp"
  android:gravity="center_vertical"
  android:minHeight="64dp"
  android:padding="12dp"
  android:textAlignment="viewStart"
  android:textColor="@color/text"
  android:textSize="15sp" />
