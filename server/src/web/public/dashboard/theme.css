:root {
  --screen: #121212;
  --card: #202020;
  --sheet: #191919;
  --sheet-row: #232323;
  --dialog: #202325;
  --subtle: #2a2a2a;
  --border: rgb(127 127 127 / 28%);
  --strong-border: rgb(255 255 255 / 36%);
  --text: #f9f9f9;
  --title: #e5e5e5;
  --muted: #a1a1aa;
  --inverse: #1e1e1e;
  --accent: #8fbf63;
  --accent-surface: #252823;
  --danger: #ff7a7a;
  --target: 2.75rem;

  color-scheme: dark;
  accent-color: var(--accent);
}

body {
  min-height: 100vh;
  color: var(--text);
  font:
    0.9375rem/1.4 "Noto Sans Variable",
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
strong {
  font-weight: 600;
}

h1 {
  color: var(--title);
  font-size: 1.5rem;
  line-height: 1.375;
}

h2 {
  color: var(--text);
  font-size: 1.125rem;
}

a {
  color: inherit;
}

small {
  font-size: 0.8125rem;
}

small,
.muted {
  color: var(--muted);
}

.tone-neutral {
  background: #2e2e2e;
  color: #d4d4d4;
}

.tone-success {
  background: #29331f;
  color: var(--accent);
}

.tone-warning {
  background: #33291a;
  color: #f0b354;
}

.tone-danger {
  background: #361f1f;
  color: var(--danger);
}

.tone-info {
  background: #252838;
  color: #a3b0f0;
}

.avatar-0 {
  background: linear-gradient(135deg, #4f7630, #2f3d26);
}

.avatar-1 {
  background: linear-gradient(135deg, #5563a8, #443d4d);
}

.avatar-2 {
  background: linear-gradient(135deg, #a4432a, #6b5260);
}

.avatar-3 {
  background: linear-gradient(135deg, #2c7470, #263b45);
}

.avatar-4 {
  background: linear-gradient(135deg, #86468a, #43344f);
}

.avatar-5 {
  background: linear-gradient(135deg, #87641e, #4a3826);
}

.public-page {
  background:
    radial-gradient(55vmax at 22% 8%, #7284db80, transparent),
    radial-gradient(40vmax at 88% 6%, #443d4db0, transparent),
    radial-gradient(42vmax at 0% 72%, #eb002945, transparent),
    radial-gradient(48vmax at 100% 92%, #b74a2c80, transparent), #000;
}

.member-page {
  background:
    radial-gradient(55vw 24rem at 12% 0, #7284db26, transparent),
    radial-gradient(50vw 22rem at 96% 4rem, #b74a2c1f, transparent),
    var(--screen);
}
