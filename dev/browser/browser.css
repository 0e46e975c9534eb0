/* Makes browser controls behave like their native counterparts. */
html {
  background: #000;
  color-scheme: dark;
}

textarea {
  field-sizing: content;
}

input:focus,
textarea:focus,
[role="dialog"]:focus {
  outline: none;
}
