.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dde6e1;
  color: #103d32;
  font: 14px system-ui;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, calc(100vh - 48px));
}

/* The bezel is drawn over the frame, because Chromium's software renderer leaves gaps at a clipped corner. */
.phone::after {
  content: '';
  position: absolute;
  inset: -14px;
  border: 14px solid #101514;
  border-radius: 46px;
  box-shadow: 0 24px 60px rgb(5 38 31 / 35%);
  pointer-events: none;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  display: grid;
  gap: 8px;
  width: 280px;
  max-height: 100vh;
  overflow-y: auto;
}

.panel h1 {
  margin: 0;
  font-size: 18px;
}

.panel h2 {
  margin: 12px 0 0;
  font-size: 14px;
}

.panel label {
  display: grid;
  grid-template-columns: 1fr 140px;
  align-items: center;
}

.panel :is(button, input, select) {
  min-width: 0;
  padding: 6px 8px;
  border: 1px solid #9dbcae;
  border-radius: 8px;
  background: #f8fcfa;
  color: inherit;
  font: inherit;
}

.samples {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
