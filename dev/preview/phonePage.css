html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has overlay scroll indicators, and shows no outline on a focused text input. */
#root * {
  scrollbar-width: none;
}

#root :is(input, textarea, [contenteditable]):focus {
  outline: none;
}

/* On a phone a multiline input grows with its text. */
#root textarea {
  field-sizing: content;
}

/* A page cannot set env(safe-area-inset-*), so this sets the padding of the element that
   SafeAreaProvider reads the insets from. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

@media (width <= 320px) {
  body > div[style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
  }
}

/* Under `display: none` a FlashList measures every row as 0 px high, and mounts them all. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone has no Tab key and no page search, which would both reach the content under a lock. */
[data-testid='tab-content'][aria-hidden='true'],
[data-testid='lock-gate-content'][aria-hidden='true'] {
  visibility: hidden;
}
