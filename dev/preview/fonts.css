@font-face {
  font-family: Sora-Regular;
  src: url('../../src/assets/fonts/Sora-Regular.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('../../src/assets/fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: Sora-Medium;
  src: url('../../src/assets/fonts/Sora-Medium.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-Medium;
  src: url('../../src/assets/fonts/IBMPlexSansArabic-Medium.ttf');
}

@font-face {
  font-family: Sora-SemiBold;
  src: url('../../src/assets/fonts/Sora-SemiBold.ttf');
}

@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('../../src/assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}

/* A phone falls back to its system Arabic font; a test machine may have none. */
@font-face {
  font-family: Sora-Regular;
  src: url('../../src/assets/fonts/IBMPlexSansArabic-Regular.ttf');
  unicode-range: U+0600-06FF;
}

@font-face {
  font-family: Sora-Medium;
  src: url('../../src/assets/fonts/IBMPlexSansArabic-Medium.ttf');
  unicode-range: U+0600-06FF;
}

@font-face {
  font-family: Sora-SemiBold;
  src: url('../../src/assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
  unicode-range: U+0600-06FF;
}
