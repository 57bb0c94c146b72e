<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="brand_green">#135A33</color>
  <color name="brand_green_light">#27793D</color>
  <color name="brand_gold">#EBC673</color>

  <color name="background">#F4F8F3</color>
  <color name="surface">#FFFFFF</color>
  <color name="surface_tint">#E6F3E4</color>
  <color name="border">#E0E9DF</color>
  <color name="outline">#7C8D82</color>
  <color name="text">#14261C</color>
  <color name="text_muted">#56685D</color>
  <color name="primary">#1F7A3A</color>
  <color name="on_primary">#FFFFFF</color>

  <color name="shield_sky_top">@color/brand_green</color>
  <color name="shield_sky_bottom">@color/brand_green_light</color>
  <color name="shield_skyline">#0E4526</color>
</resources>
