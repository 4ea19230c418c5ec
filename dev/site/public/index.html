<!doctype html>
<!-- The demo page: the steps and example.test, the app in a phone frame, and the switches. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Scanlatch demo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="base.css" />
    <link rel="stylesheet" href="layout.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <main>
      <header>
        <h1>Scanlatch demo</h1>
        <p>Sign in to a site by scanning its code. Three steps, all on the phone.</p>
      </header>

      <ol class="steps">
        <li class="card">
          <h2>Choose a PIN</h2>
          <p>Tap <b>Get started</b>, then enter any 4 to 8 digits twice.</p>
        </li>

        <li class="card beside-code">
          <div>
            <h2>Save the test login</h2>
            <p>Tap <b>Scan code</b>, then <b>Save</b>.</p>
            <p><code id="test-login"></code><br /><code id="test-password"></code></p>
            <label class="camera-choice"
              ><input type="radio" name="camera" value="account" checked />Point the camera at the
              account code</label
            >
          </div>
          <div class="code" data-code="account"><img alt="Account code" /></div>
        </li>

        <li class="card">
          <h2>Sign in</h2>
          <p>Go back to Accounts. Tap <b>Scan</b>, then <b>Send</b>, and watch this site.</p>

          <section class="site" aria-label="Demo site">
            <div class="address-bar"></div>
            <nav id="site-navigation" aria-label="Demo site pages" hidden>
              <button type="button" data-opens="scan">Scan to sign in</button>
              <button type="button" data-opens="type">Type a password</button>
              <button type="button" data-opens="register">Register</button>
            </nav>

            <div data-page="scan" class="beside-code" hidden>
              <div>
                <h3>Sign in with Scanlatch</h3>
                <p>The code renews every two minutes.</p>
                <p><a class="same-phone-link">Open it in the app, as a link</a></p>
                <form class="confirm" hidden>
                  <label
                    >Number on your phone<input inputmode="numeric" autocomplete="off" required
                  /></label>
                  <button class="primary">Confirm</button>
                </form>
                <output></output>
                <label class="camera-choice"
                  ><input type="radio" name="camera" value="scan" />Point the camera at the sign-in
                  code</label
                >
              </div>
              <div class="code" data-code="scan"><img alt="Sign-in code" /></div>
            </div>

            <form data-page="type" hidden>
              <div class="fields">
                <label>Login<input name="login" autocomplete="off" required /></label>
                <label>Password<input name="password" type="password" autocomplete="off" /></label>
                <label
                  >One-time code<input name="otp" inputmode="numeric" autocomplete="off"
                /></label>
              </div>
              <button class="primary">Sign in</button>
              <output></output>
            </form>

            <div data-page="register" class="beside-code" hidden>
              <div>
                <h3>Register with Scanlatch</h3>
                <label
                  >New login<input
                    id="new-login"
                    value="sam.lee"
                    maxlength="100"
                    autocomplete="off"
                /></label>
                <p><a class="same-phone-link">Open it in the app, as a link</a></p>
                <form class="confirm" hidden>
                  <label
                    >Number on your phone<input inputmode="numeric" autocomplete="off" required
                  /></label>
                  <button class="primary">Confirm</button>
                </form>
                <output></output>
                <label class="camera-choice"
                  ><input type="radio" name="camera" value="register" />Point the camera at the
                  registration code</label
                >
              </div>
              <div class="code" data-code="register"><img alt="Registration code" /></div>
            </div>

            <div data-page="home" hidden>
              <h3 id="greeting" aria-live="polite"></h3>
              <button type="button" id="sign-out">Sign out</button>
            </div>
          </section>
        </li>
      </ol>
    </main>

    <section class="phone" aria-label="Phone">
      <iframe title="Scanlatch" allow="clipboard-read; clipboard-write; screen-wake-lock"></iframe>
      <p role="status">The camera sees: <b id="camera-target"></b></p>
    </section>

    <aside aria-label="Controls">
      <section class="card">
        <h2>Other codes</h2>
        <div class="beside-code">
          <label class="camera-choice"
            ><input type="radio" name="camera" value="otpKey" />Point the camera at the test login’s
            OTP key</label
          >
          <div class="code" data-code="otpKey"><img alt="OTP key code" /></div>
        </div>
        <div class="beside-code">
          <label class="camera-choice"
            ><input type="radio" name="camera" value="text" />Point the camera at your text</label
          >
          <div class="code" data-code="text"><img alt="Your text as a code" /></div>
        </div>
        <label
          >Text to show as a code<textarea
            id="code-text"
            rows="4"
            spellcheck="false"
            placeholder="For example:&#10;qrauth:signin?url=https://example.test/auth&amp;sid=s1"
          ></textarea>
        </label>
        <output id="code-text-error"></output>
      </section>

      <form class="card" id="switches">
        <h2>Switches</h2>
        <label>Airplane mode<input type="checkbox" role="switch" name="airplaneMode" /></label>
        <label>Camera denied<input type="checkbox" role="switch" name="cameraDenied" /></label>
        <label
          >App in the background<input type="checkbox" role="switch" name="inBackground"
        /></label>
        <label
          >Site asks for a number<input type="checkbox" role="switch" name="confirmNumber"
        /></label>
        <label
          >Site<select name="site">
            <option value="up">Working</option>
            <option value="down">Down</option>
            <option value="slow">Slow (20 s)</option>
            <option value="401">Answers 401</option>
            <option value="500">Answers 500</option>
          </select></label
        >
        <label
          >Fingerprint<select name="fingerprint">
            <option value="none">None</option>
            <option value="enrolled">Enrolled</option>
            <option value="changed">Changed</option>
          </select></label
        >
        <label
          >Keystore<select name="keystore">
            <option value="working">Working</option>
            <option value="failsReads">Loses its keys</option>
            <option value="failsWrites">Ignores writes</option>
          </select></label
        >
        <button type="button" id="reinstall">Reinstall the app</button>
      </form>
    </aside>
  </body>
</html>
