:root {
  --primary: #bf4c00;
  --tint: #fff0e6;
  --border: #dcdfe3;
  --secondary: #5c6168;
  background: #eceef1;
  color: #1a1a1a;
  font:
    13px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    sans-serif;
}
body,
h1,
h2,
p {
  margin: 0;
}
#controls {
  display: flex;
  height: 100vh;
}

aside {
  display: flex;
  flex: 0 0 180px;
  flex-direction: column;
  gap: 20px;
  padding: 16px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: white;
  overflow-wrap: anywhere;
}
main {
  display: flex;
  flex: 1;
  gap: 16px;
  justify-content: safe center;
  align-items: safe center;
  padding: 12px;
  overflow: auto;
}
article {
  display: flex;
  gap: 8px;
  align-items: center;
}
iframe {
  flex: none;
  max-height: calc(100vh - 52px);
  border: 8px solid #17181a;
  border-radius: 32px;
  background: white;
  box-shadow: 0 12px 32px #0003;
}
.device-controls {
  display: grid;
  gap: 16px;
  width: 184px;
  max-height: calc(100vh - 64px);
  padding: 12px;
  overflow-y: auto;
  border-radius: 16px;
  background: white;
}
section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

h1 {
  color: var(--primary);
  font-size: 22px;
  small {
    color: var(--secondary);
    font-size: 14px;
    font-weight: 400;
  }
}
h2 {
  font-size: 13px;
}
output {
  font-size: 28px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.1;
}
.hint {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 400;
}
[role='alert'] {
  color: #c62828;
}

.sign-in-code {
  padding: 12px;
  border-radius: 12px;
  background: var(--tint);
  output {
    color: var(--primary);
    letter-spacing: 3px;
    user-select: all;
  }
}
details {
  padding: 6px 0;
  border-bottom: 1px solid var(--border);
}
summary {
  list-style: none;
  cursor: pointer;
}
pre {
  font: inherit;
  white-space: pre-wrap;
}

label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 26px;
}
button,
select,
::file-selector-button {
  padding: 6px 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
select {
  width: 100px;
  padding: 4px;
}
button:hover {
  border-color: var(--primary);
  background: var(--tint);
}
.login {
  display: grid;
  padding: 4px 10px;
  color: var(--primary);
  font-weight: 600;
  text-align: left;
}
.button-row {
  display: flex;
  gap: 6px;
  button {
    flex: auto;
    padding-inline: 4px;
  }
}
[type='file'] {
  width: 100%;
  color: var(--secondary);
  font: inherit;
}

[role='switch'] {
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, white 7px, transparent 8px) left / 20px
    no-repeat #a9aeb5;
  cursor: pointer;
  transition: background 150ms;
  &:checked {
    background-color: var(--primary);
    background-position: right;
  }
}
