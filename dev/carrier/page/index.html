<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>The other phone</title>
    <link rel="icon" href="phone.svg" />
    <link rel="stylesheet" href="base.css" />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <img src="phone.svg" alt="" width="48" height="48" />
      <h1>The other phone</h1>
      <p>
        A stand-in for the telephone network, so that you can try Saidso with
        real calls. Nothing leaves this computer, and its voices are synthetic.
      </p>
    </header>

    <main>
      <p id="offline" class="notice" role="alert" hidden>
        The test carrier is not running. Run <code>npm start</code> again, and
        this page will reconnect.
      </p>

      <ol class="column steps">
        <li id="sign-in" class="card step">
          <h2>Sign in to the app</h2>
          <p id="sign-in-hint" class="muted"></p>
          <div id="suggestion" class="well spread" hidden>
            <strong id="suggested" class="figure"></strong>
            <button type="button" class="chip" data-copies="suggested">
              Copy<span class="unseen"> the number</span>
            </button>
          </div>
          <a id="open-app" class="button main" target="saidso">Open Saidso</a>
        </li>

        <li id="enter-code" class="card step">
          <h2>Enter your code</h2>
          <p id="code-hint" class="muted"></p>
          <div id="code-well" class="well spread" hidden>
            <strong id="code" class="figure code"></strong>
            <button type="button" class="chip" data-copies="code">
              Copy<span class="unseen"> the code</span>
            </button>
          </div>
        </li>

        <li id="take-call" class="card step">
          <h2>Take a call</h2>
          <p id="call-hint" class="muted"></p>
          <div id="forwarding" class="well spread" hidden>
            <p>
              <strong id="forwarding-state"></strong>
              <small id="forwarding-detail" class="muted"></small>
            </p>
            <button id="toggle-forwarding" type="button" class="chip"></button>
          </div>
          <button id="call-me" type="button" class="button" disabled>
            Call me
          </button>
          <p class="problem" role="alert"></p>
        </li>

        <li class="card step">
          <h2>Make a call</h2>
          <p class="muted">
            In the app’s Dialer, call any US or Canadian number, such as
            <span class="number">(604) 555-0117</span>. This phone picks up and
            shows the caller ID it saw.
          </p>
        </li>
      </ol>

      <div class="column">
        <section
          id="phone"
          class="card"
          aria-labelledby="calls-title"
          tabindex="-1">
          <h2 id="calls-title">Calls</h2>
          <div id="live-calls" class="stack"></div>
          <p id="no-calls" class="muted">
            No calls yet. During one, you can follow here what this phone says.
          </p>
          <ul id="past-calls" class="rows"></ul>
          <p class="problem" role="alert"></p>
        </section>

        <section class="card" aria-labelledby="messages-title">
          <h2 id="messages-title">Texts and e-mail</h2>
          <p id="no-messages" class="muted">
            Whatever Saidso sends, to any number or address, arrives here.
          </p>
          <ul id="messages" class="rows"></ul>
        </section>

        <section class="card" aria-labelledby="habits-title">
          <h2 id="habits-title">How this phone behaves</h2>
          <div class="stack">
            <label
              >It says
              <select id="sample"></select
            ></label>
            <label>
              When called, it
              <select id="action">
                <option value="answer">Answers</option>
                <option value="ring">Rings until I choose</option>
                <option value="busy">Is busy</option>
                <option value="decline">Declines</option>
              </select>
            </label>
          </div>
          <label>
            Or have it play your own WAV file
            <input id="own-file" type="file" accept=".wav,audio/wav" />
          </label>
          <p class="problem" role="alert"></p>
        </section>

        <details class="card">
          <summary>Call from or to another number</summary>
          <form id="call-form" class="stack">
            <div class="pair">
              <label
                >From
                <input id="from" type="tel" value="(416) 555-0123" required
              /></label>
              <label>To <input id="to" type="tel" /></label>
            </div>
            <label class="check"
              ><input id="withheld" type="checkbox" /> Withhold the caller
              ID</label
            >
            <button class="button">Place the call</button>
            <p class="problem" role="alert"></p>
          </form>
        </details>

        <details class="card">
          <summary>Dial a forwarding code</summary>
          <form id="dial-form" class="stack">
            <p class="muted">
              On: *72 and the line, *21*line# or **21*1line#. Off: *73, *720,
              #21# or ##21#.
            </p>
            <div class="pair">
              <label
                >Code
                <input id="dialled" type="tel" autocomplete="off" required
              /></label>
              <label>Dialled on <input id="dialler" type="tel" /></label>
            </div>
            <button class="button">Dial the code</button>
            <p id="dial-result" role="status"></p>
            <p class="problem" role="alert"></p>
          </form>
        </details>
      </div>
      <p id="announcement" class="unseen" role="status"></p>
    </main>

    <template id="live-call">
      <article class="call stack">
        <div class="spread">
          <p>
            <small data-part="role"></small>
            <strong data-part="party" class="figure"></strong>
          </p>
          <span data-part="status" class="badge"></span>
        </div>
        <p data-part="hint"></p>
        <div data-part="speech" class="well">
          <small data-part="caption" class="muted"></small>
          <p data-part="words">
            <span data-part="said"></span
            ><span data-part="unsaid" class="muted"></span>
          </p>
        </div>
        <p data-part="hearing"></p>
        <div data-part="ringing" class="actions">
          <button type="button" class="button main" data-action="answer">
            Answer
          </button>
          <button type="button" class="button" data-action="decline">
            Decline
          </button>
          <button type="button" class="button" data-action="busy">
            Be busy
          </button>
        </div>
        <div data-part="talking" class="actions">
          <button
            type="button"
            class="button"
            data-action="say"
            data-part="again">
            Say it again
          </button>
          <button type="button" class="button danger" data-action="hangUp">
            Hang up
          </button>
        </div>
      </article>
    </template>
  </body>
</html>
