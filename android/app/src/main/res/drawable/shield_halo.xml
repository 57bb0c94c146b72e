<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item>
    <shape android:shape="oval">
      <solid android:color="#0DFFFFFF" />
    </shape>
  </item>
  <item android:bottom="18dp" android:left="18dp" android:right="18dp" android:top="18dp">
    <shape android:shape="oval">
      <solid android:color="#12FFFFFF" />
    </shape>
  </item>
</layer-list>
