<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#0B1410</color>
  <color name="surface">#14211A</color>
  <color name="surface_tint">#1B3325</color>
  <color name="border">#23352B</color>
  <color name="outline">#6B8073</color>
  <color name="text">#EAF3EC</color>
  <color name="text_muted">#9BB0A2</color>
  <color name="primary">#74D18C</color>
  <color name="on_primary">#06210F</color>

  <color name="shield_sky_top">#06111C</color>
  <color name="shield_sky_bottom">#17453F</color>
  <color name="shield_skyline">#061712</color>
</resources>
