.preview {
  color-scheme: light dark;
  --ground: light-dark(#e3eef5, #0a1822);
  --card: light-dark(#ffffff, #173245);
  --inset: light-dark(#f9f3ef, #0f2230);
  --strong: light-dark(#1b3c53, #f4efea);
  --quiet: light-dark(#4f6879, #adc0ce);
  --action: light-dark(#456882, #9cc3de);
  --bezel: light-dark(#1b3c53, #2c4a5f);
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
  color: var(--strong);
  font:
    14px/1.5 Noto-en-400,
    Noto-hi-400,
    Noto-bn-400,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
  background: var(--inset);
}
.notice {
  margin: 48px 24px;
  font-size: 16px;
  text-align: center;
}

.desktop {
  box-sizing: border-box;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px 24px;
  background: var(--ground);
}
.desktop .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 16px);
  border: 8px solid var(--bezel);
  border-radius: 36px;
}

.panel {
  display: flex;
  flex: 0 1 760px;
  flex-wrap: wrap;
  align-content: flex-start;
  gap: 16px;
  height: min(860px, 100%);
  overflow-y: auto;
}
.panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
}
.panel .column {
  display: flex;
  flex: 1 1 320px;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
.panel :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}
.panel :is(h1, h2, strong) {
  font-family: Noto-en-800, Noto-hi-800, Noto-bn-800, sans-serif;
  font-weight: normal;
}
.panel h1 {
  font-size: 24px;
}
.panel :is(h2, .clock) {
  font-size: 16px;
}
.panel :is(.quiet, time, summary) {
  color: var(--quiet);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel :is(.buttons button, .primary) {
  padding: 7px 10px;
  border: 1px solid var(--action);
  border-radius: 999px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel header .primary {
  padding: 10px 18px;
  background: var(--action);
  color: var(--inset);
}
.panel .buttons button:disabled {
  opacity: 0.5;
  cursor: default;
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;
}
.switch input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--action);
}

.tray,
.pending {
  max-height: 260px;
  min-height: 1px;
  overflow-y: auto;
}
.tray li {
  margin-bottom: 8px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--inset);
}
.tray summary {
  cursor: pointer;
}
.notification {
  display: grid;
  width: 100%;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.pending li {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.pending time {
  margin-right: 8px;
}

.viewfinder,
.viewfinder img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.viewfinder button {
  position: absolute;
  bottom: 8px;
  left: 50%;
  translate: -50%;
  padding: 6px 12px;
  border: 0;
  border-radius: 999px;
  background: var(--card);
  color: var(--strong);
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}
