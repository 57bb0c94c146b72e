<?xml version="1.0" encoding="utf-8"?>
<!-- Notifee resolves the icon by name at run time, which the resource shrinker cannot detect. -->
<resources xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@drawable/ic_notification" />
