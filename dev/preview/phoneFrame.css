.preview {
  box-sizing: border-box;
  display: flex;
  align-items: safe center;
  justify-content: center;
  gap: 24px;
  height: 100%;
  padding: 12px;
  overflow: auto;
  background: #e9e4dc;
}

.preview-phone {
  position: relative;
  flex: none;
  width: 390px;
  /* A short window gets a shorter phone, so that the bottom bar stays in view. */
  height: clamp(568px, 100vh - 44px, 844px);
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 56px;
}

.preview-phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera housing and the home indicator. */
.preview-phone::before,
.preview-phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  pointer-events: none;
}

.preview-phone::before {
  top: 0;
  width: 160px;
  height: 32px;
  border-radius: 0 0 20px 20px;
  background: #000;
}

.preview-phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #808080;
}

#panel-container {
  flex: none;
  width: 360px;
}

#panel-container,
#panel-container > div {
  height: min(864px, 100vh - 24px);
}

@media (prefers-color-scheme: dark) {
  .preview {
    background: #2b2825;
  }
}

/* Shows the app alone when the window is narrowed after loading. */
@media (width < 800px) {
  .preview {
    padding: 0;
  }

  .preview-phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .preview-phone::before,
  .preview-phone::after,
  #panel-container {
    display: none;
  }
}
