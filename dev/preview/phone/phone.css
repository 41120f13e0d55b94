html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}
#app {
  display: flex;
  flex-direction: column;
}
/* A phone draws no focus outline around a text field. */
input,
textarea {
  outline: none;
}
/* react-native-web's modals have a z-index of 9999. */
#system {
  position: relative;
  z-index: 10000;
}

.viewfinder {
  position: absolute;
  inset: 0;
  overflow: hidden;
  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
  &[data-torch='true'] {
    filter: brightness(1.25);
  }
}

.pdf-view {
  flex: 1 1 0;
  overflow-y: auto;
  padding: 8px;
  background: #e0e0e0;
  canvas {
    display: block;
    width: 100%;
    margin-bottom: 8px;
  }
}

.system-backdrop,
.home-screen {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
}

.system-dialog {
  display: grid;
  gap: 16px;
  width: 260px;
  padding: 20px 20px 10px;
  border-radius: 24px;
  background: #f2f3f7;
  color: #1b1c1f;
  font:
    15px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  h2,
  p {
    margin: 0;
  }
  h2 {
    font-size: 18px;
  }
  label {
    display: flex;
    justify-content: space-between;
  }
  input {
    padding: 10px;
    border: 1px solid #c4c7cf;
    border-radius: 10px;
    font: inherit;
  }
  footer {
    display: flex;
    justify-content: end;
  }
  button {
    padding: 12px;
    border: 0;
    background: none;
    color: #1d56c4;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
}

.home-screen {
  align-items: end;
  background: #26384d;
  button {
    margin-bottom: 40px;
    padding: 16px 24px;
    border: 0;
    border-radius: 16px;
    font:
      600 16px system-ui,
      sans-serif;
    cursor: pointer;
  }
}

.notifications {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
  max-height: 75%;
  pointer-events: none;
  button {
    display: grid;
    gap: 2px;
    padding: 12px 16px;
    border: 0;
    border-radius: 18px;
    background: #f2f3f7;
    box-shadow: 0 4px 16px #0004;
    font:
      14px/1.35 system-ui,
      sans-serif;
    text-align: left;
    white-space: pre-line;
    pointer-events: auto;
    cursor: pointer;
  }
  &[data-transient='true'] button {
    grid-area: 1 / 1;
    animation: hide-notification 300ms 5s forwards;
  }
}

@keyframes hide-notification {
  to {
    opacity: 0;
    visibility: hidden;
  }
}
