/* What the simulated operating system draws above the app: dialogs and the background cover. */
.system-dialog {
  color-scheme: light dark;
  width: 240px;
  padding: 20px;
  border: 1px solid GrayText;
  border-radius: 20px;
  font: 15px system-ui;
  text-align: center;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog h2 {
  margin: 0;
  font-size: 18px;
}

.system-dialog button {
  width: 100%;
  height: 44px;
  margin-top: 8px;
  border: 0;
  border-radius: 12px;
  background: rgb(128 128 128 / 20%);
  font: 600 16px system-ui;
  cursor: pointer;
}

.system-dialog button[value='accept'] {
  background: #0066d6;
  color: #fff;
}

body[data-app-state='background']::after {
  content: 'The app is in the background';
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(28 28 30 / 70%);
  color: #fff;
  font: 600 17px system-ui;
}

body[data-app-state='background'].screen-private::after {
  background: rgb(28 28 30);
}
