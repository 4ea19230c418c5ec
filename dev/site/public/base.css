/* The demo page's palette, type and form controls, in the app's colours. */
:root {
  color-scheme: light dark;
  --page: light-dark(#f2f2f7, #000);
  --card: light-dark(#fff, #1c1c1e);
  --field: light-dark(#f2f2f7, #2c2c2e);
  --text: light-dark(#000, #fff);
  --secondary-text: light-dark(#666, #98989d);
  --hairline: light-dark(#e0e0e0, #38383a);
  --accent: light-dark(#0066d6, #409cff);
  --on-accent: light-dark(#fff, #000);
  --good: light-dark(#1b7a36, #30d158);
  --danger: light-dark(#c9251c, #ff6961);
  --navy: #0a2a5e;
  --scanner-mark: #ffd60a;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
h1 {
  font-size: 28px;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 17px;
}
h3 {
  font-size: 15px;
}
p {
  margin-top: 4px;
  color: var(--secondary-text);
}
b {
  color: var(--text);
}
a {
  color: var(--accent);
}
code,
textarea {
  font:
    12px/1.4 ui-monospace,
    monospace;
}
output {
  color: var(--danger);
}
label {
  display: block;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

button,
input,
select {
  font: inherit;
}

button,
select,
textarea,
input:not([type='radio'], [type='checkbox']) {
  min-height: 36px;
  padding: 6px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--field);
  color: var(--text);
}

textarea,
input:not([type='radio'], [type='checkbox']) {
  display: block;
  width: 100%;
  margin-top: 4px;
  resize: none;
}

button {
  padding-inline: 14px;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button.primary {
  background: var(--accent);
  color: var(--on-accent);
}

input[type='radio'] {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}

input[role='switch'] {
  width: 42px;
  height: 26px;
  border-radius: 13px;
  background: radial-gradient(circle, #fff 10px, transparent 11px) left / 26px no-repeat #8e8e93;
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}

input[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

textarea {
  word-break: break-all;
}
::placeholder {
  color: var(--secondary-text);
}
