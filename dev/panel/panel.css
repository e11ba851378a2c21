#dev-panel {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 1000000;
  display: flex;
  align-items: center;
  font:
    13px system-ui,
    sans-serif;
  color: #e8e8e8;
  pointer-events: none;
  color-scheme: dark;
}

#dev-panel > * {
  pointer-events: auto;
  background: #26262b;
}

#dev-panel .toggle {
  width: 15px;
  padding: 10px 0;
  font-size: 11px;
  line-height: 15px;
  cursor: pointer;
  border: 0;
  border-radius: 6px 0 0 6px;
  writing-mode: vertical-rl;
}

#dev-panel .sections {
  box-sizing: border-box;
  width: 290px;
  height: 100%;
  padding: 8px;
  overflow-y: auto;
}

#dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 0 0 8px;
  border: 1px solid #55555c;
  border-radius: 6px;
}

#dev-panel :is(p, label) {
  width: 100%;
  margin: 0;
}

#dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

#dev-panel input[type="file"] {
  width: 170px;
}
