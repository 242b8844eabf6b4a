/* One family per face, named as on a phone. A browser fetches only the faces that a page uses. */

@font-face {
  font-family: 'Pretendard-Regular';
  src: url('./fonts/Pretendard-Regular.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'Pretendard-SemiBold';
  src: url('./fonts/Pretendard-SemiBold.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'Pretendard-Bold';
  src: url('./fonts/Pretendard-Bold.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'NotoSansDevanagari-Regular';
  src: url('./fonts/NotoSansDevanagari-Regular.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'NotoSansDevanagari-SemiBold';
  src: url('./fonts/NotoSansDevanagari-SemiBold.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'NotoSansDevanagari-Bold';
  src: url('./fonts/NotoSansDevanagari-Bold.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'NotoSansMalayalam-Regular';
  src: url('./fonts/NotoSansMalayalam-Regular.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'NotoSansMalayalam-SemiBold';
  src: url('./fonts/NotoSansMalayalam-SemiBold.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

@font-face {
  font-family: 'NotoSansMalayalam-Bold';
  src: url('./fonts/NotoSansMalayalam-Bold.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}
