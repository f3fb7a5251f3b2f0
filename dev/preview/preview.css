/* react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* A phone draws its scroll indicators over the content. */
* {
  scrollbar-width: none;
}
