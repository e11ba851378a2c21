/*
 * On a phone, a covered screen keeps its layout. The browser's stack sets display: none, so a list
 * would measure every row as empty, mount all of them and lose its scroll position.
 */
#root div[style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
