.time-picker {
  position: relative;
  display: inline-block;
  width: fit-content;
  padding: 6px 11px;
  border-radius: 8px;
  background: rgb(118 118 128 / 12%);
  color: #000;
  color-scheme: light;
  font:
    17px/22px system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.time-picker[data-color-scheme='dark'] {
  background: rgb(118 118 128 / 24%);
  color: #fff;
  color-scheme: dark;
}

.time-picker:focus-within {
  outline: 2px solid #0a84ff;
}

.time-picker input {
  position: absolute;
  inset: -5px 0;
  box-sizing: border-box;
  width: 100%;
  height: 44px;
  opacity: 0;
  cursor: pointer;
}
