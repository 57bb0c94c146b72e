<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/picker_root"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:orientation="vertical">

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingStart="20dp"
    android:paddingTop="12dp"
    android:paddingEnd="4dp">

    <TextView
      android:id="@+id/picker_title"
      android:layout_width="0dp"
      android:layout_height="wrap_content"
      android:layout_weight="1"
      android:accessibilityHeading="true"
      android:textAlignment="viewStart"
      android:textColor="@color/text"
      android:textSize="17sp" />

    <Button
      android:id="@+id/picker_cancel"
      style="@style/FlatButton"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:background="@drawable/picker_cancel_button"
      android:minWidth="48dp"
      android:textColor="@color/primary" />
  </LinearLayout>

  <EditText
    android:id="@+id/picker_search"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginStart="16dp"
    android:layout_marginTop="8dp"
    android:layout_marginEnd="16dp"
    android:background="@drawable/picker_search_field"
    android:drawableStart="@drawable/ic_search"
    android:drawablePadding="12dp"
    android:imeOptions="actionDone|flagNoExtractUi"
    android:importantForAutofill="no"
    android:inputType="text|textNoSuggestions"
    android:maxLength="100"
    android:minHeight="52dp"
    android:paddingStart="16dp"
    android:paddingEnd="16dp"
    android:textAlignment="viewStart"
    android:textColor="@color/text"
    android:textColorHint="@color/text_muted"
    android:textSize="15sp" />

  <FrameLayout
    android:id="@+id/picker_card"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_marginStart="16dp"
    android:layout_marginTop="12dp"
    android:layout_marginEnd="16dp"
    android:layout_weight="1"
    android:background="@drawable/picker_card">

    <ListView
      android:id="@+id/picker_list"
      android:layout_width="match_parent"
      android:layout_height="match_parent"
      android:divider="@color/border"
      android:dividerHeight="1dp" />

    <ImageView
      android:id="@+id/picker_skeleton"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:layout_gravity="top|start"
      android:importantForAccessibility="no"
      android:src="@drawable/picker_skeleton" />

    <TextView
      android:id="@+id/picker_no_results"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:layout_gravity="center"
      android:accessibilityLiveRegion="polite"
      android:drawableTop="@drawable/picker_no_results"
      android:drawablePadding="16dp"
      android:gravity="center"
      android:padding="16dp"
      android:textColor="@color/text_muted"
      android:textSize="15sp"
      android:visibility="gone" />
  </FrameLayout>

  <Button
    android:id="@+id/picker_done"
    style="@style/FlatButton"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_margin="16dp"
    android:background="@drawable/picker_done_button"
    android:textColor="@color/on_primary" />
</LinearLayout>
