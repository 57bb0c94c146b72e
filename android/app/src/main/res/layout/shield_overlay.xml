<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/shield_sky"
  android:defaultFocusHighlightEnabled="false"
  android:focusableInTouchMode="true">

  <ImageView
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_gravity="bottom"
    android:adjustViewBounds="true"
    android:importantForAccessibility="no"
    android:scaleType="fitXY"
    android:src="@drawable/shield_skyline" />

  <ScrollView
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true">

    <LinearLayout
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:gravity="center"
      android:orientation="vertical"
      android:paddingStart="32dp"
      android:paddingTop="48dp"
      android:paddingEnd="32dp"
      android:paddingBottom="120dp">

      <ImageView
        android:layout_width="160dp"
        android:layout_height="160dp"
        android:background="@drawable/shield_halo"
        android:contentDescription="@string/app_name"
        android:padding="40dp"
        android:src="@drawable/logo" />

      <TextView
        android:id="@+id/shield_title"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="24dp"
        android:gravity="center"
        android:textColor="@android:color/white"
        android:textSize="26sp" />

      <TextView
        android:id="@+id/shield_message"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="12dp"
        android:gravity="center"
        android:lineSpacingExtra="4sp"
        android:maxWidth="360dp"
        android:textColor="@android:color/white"
        android:textSize="15sp" />

      <Button
        android:id="@+id/shield_close"
        style="@style/FlatButton"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="32dp"
        android:background="@drawable/shield_close_button"
        android:minWidth="200dp"
        android:textColor="@color/brand_green" />
    </LinearLayout>
  </ScrollView>
</FrameLayout>
