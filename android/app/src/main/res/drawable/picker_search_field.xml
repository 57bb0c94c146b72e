<?xml version="1.0" encoding="utf-8"?>
<selector xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:state_focused="true">
    <shape>
      <corners android:radius="14dp" />
      <solid android:color="@color/surface" />
      <stroke android:width="2dp" android:color="@color/primary" />
    </shape>
  </item>
  <item>
    <shape>
      <corners android:radius="14dp" />
      <solid android:color="@color/surface" />
      <stroke android:width="1dp" android:color="@color/outline" />
    </shape>
  </item>
</selector>
