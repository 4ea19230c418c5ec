/* The demo page's three columns: steps, phone and controls. */
body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px 24px;
}

main {
  flex: 1 1 400px;
  max-width: 540px;
}
aside {
  display: grid;
  flex: 0 1 280px;
  gap: 12px;
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 3px rgb(0 0 0 / 6%);
}

.steps {
  display: grid;
  gap: 12px;
  margin-top: 14px;
  padding: 0;
  list-style: none;
}

.steps > li {
  counter-increment: step;
}

.steps h2::before {
  content: counter(step);
  display: inline-block;
  width: 24px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 14px;
  line-height: 24px;
  text-align: center;
  vertical-align: 1px;
}

.beside-code {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 12px;
}

.camera-choice {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-block: 8px;
  font-size: 13px;
  cursor: pointer;
}

.code {
  position: relative;
  width: 132px;
  height: 132px;
  padding: 6px;
  border-radius: 14px;
  background: var(--field);
  cursor: pointer;
}
aside .code {
  width: 72px;
  height: 72px;
  margin-block: 4px;
}
.code img {
  display: block;
  width: 100%;
  border-radius: 8px;
  opacity: 0.45;
}
.code img:not([src^='data:']) {
  display: none;
}
.code:has(img[hidden]) {
  display: none;
}
.code.in-view {
  background: var(--scanner-mark);
}
.code.in-view img {
  opacity: 1;
}

.code.in-view::after {
  content: 'Camera';
  position: absolute;
  bottom: -8px;
  left: 50%;
  padding: 1px 8px;
  border-radius: 10px;
  background: var(--scanner-mark);
  color: #000;
  font-size: 11px;
  font-weight: 700;
  translate: -50%;
}

.site {
  display: flex;
  flex-direction: column;
  min-height: 250px;
  margin-top: 10px;
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: 12px;
}
.address-bar {
  padding: 6px;
  background: var(--navy);
  color: #fff;
  font-size: 13px;
  text-align: center;
}
.site nav {
  display: flex;
  border-bottom: 1px solid var(--hairline);
}
.site nav button {
  flex: auto;
  padding-inline: 6px;
  border-radius: 0;
  background: none;
  color: var(--secondary-text);
  font-size: 13px;
  outline-offset: -2px;
}
.site nav button[aria-current='true'] {
  box-shadow: inset 0 -2px var(--accent);
  color: var(--accent);
}
[data-page] {
  flex: 1;
  padding: 14px;
}
[data-page='home'] {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
}
.fields {
  display: flex;
  gap: 10px;
  margin-block: 12px;
}
.fields label {
  flex: 1;
}
.confirm {
  display: flex;
  align-items: end;
  gap: 10px;
  margin-block: 8px;
}
#greeting {
  color: var(--good);
  font-size: 22px;
  overflow-wrap: anywhere;
}

.phone {
  text-align: center;
}

.phone iframe {
  display: block;
  box-sizing: content-box;
  width: 360px;
  height: clamp(568px, 100vh - 84px, 800px);
  border: 10px solid light-dark(#1c1c1e, #48484a);
  border-radius: 32px;
  background: var(--card);
}

.phone p {
  margin-top: 8px;
}

#switches label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
}
#switches select {
  width: 150px;
}
#reinstall {
  width: 100%;
  margin-top: 10px;
  color: var(--danger);
}
