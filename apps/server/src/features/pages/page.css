:root {
  color-scheme: light dark;
  --background: #f5f7f6;
  --border: #dce3df;
  --text: #14201b;
  --muted: #55635d;
  --accent: #0a7350;
  --accent-tint: #e1f3eb;
  --surface: #ffffff;
  --danger: #b42318;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1412;
    --border: #2b3732;
    --text: #ecf2ef;
    --muted: #9faea7;
    --accent: #4cd3a0;
    --accent-tint: #17362a;
    --surface: #18211d;
    --danger: #ff9087;
  }
}

body {
  max-width: 38rem;
  margin: 0 auto;
  padding: 0 16px 48px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 'Figtree Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  border-bottom: 1px solid var(--border);
}

header a {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  padding: 12px 0;
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
  vertical-align: top;
}

header a::before {
  content: '';
  width: 1.75rem;
  height: 1.75rem;
  border-radius: 25%;
  background: var(--accent) url('/apple-touch-icon.png') center / cover;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1 {
  margin: 32px 0 12px;
  font-size: min(1.75rem, 40px);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h1 + p {
  color: var(--muted);
}

h2 {
  margin: 32px 0 8px;
  font-size: min(1.25rem, 35px);
  font-weight: 600;
  line-height: 1.3;
}

p,
ul {
  margin: 8px 0;
}

ul {
  padding-left: 1.25em;
}

li + li {
  margin-top: 8px;
}

a {
  color: var(--accent);
}

button,
.button {
  min-height: 48px;
  margin-top: 16px;
  padding: 0 24px;
  border: 0;
  border-radius: 12px;
  background: var(--accent);
  color: var(--background);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

h1.success,
h1.danger {
  margin-top: 16px;
  padding: 24px 16px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--background);
  font-size: min(2rem, 48px);
  text-align: center;
}

h1.success {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'><circle cx='12' cy='12' r='10'/><path d='m8 12 3 3 5-6'/></svg>");
}

h1.danger {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'><circle cx='12' cy='12' r='10'/><path d='m15 9-6 6m0-6 6 6'/></svg>");
  background: var(--danger);
}

h1.success::before,
h1.danger::before {
  content: '';
  display: block;
  height: 56px;
  margin-bottom: 8px;
  background: currentColor;
  mask: var(--icon) center / contain no-repeat;
}

.card {
  margin-top: 16px;
  padding: 8px 16px 0;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.card h2 {
  margin: 0;
}

.card + form {
  position: sticky;
  bottom: 16px;
}

button.danger {
  background: var(--danger);
}

.card + form button {
  width: 100%;
}

.muted,
dt {
  color: var(--muted);
}

.multiline {
  white-space: pre-line;
}

dl {
  display: grid;
  grid-template-columns: fit-content(45%) 1fr;
  gap: 8px 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

dd {
  margin: 0;
  font-weight: 600;
  text-align: right;
  overflow-wrap: anywhere;
}

.cover {
  display: block;
  width: 100%;
  aspect-ratio: 2;
  margin: 16px 0 -12px;
  border-radius: 16px;
  background: var(--accent-tint);
  object-fit: cover;
}

.notice {
  color: var(--danger);
  font-weight: 600;
}

.facts {
  margin-top: 16px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.facts li {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0;
  padding: 12px 0;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

.facts li + li {
  border-top: 1px solid var(--border);
}

.facts strong {
  display: block;
  font-weight: 600;
}

.facts a {
  color: inherit;
  text-decoration: none;
}

.tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 48px;
  height: 48px;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 18px;
  font-weight: 700;
  line-height: 1.1;
  text-align: center;
}

.tile small {
  font-size: 11px;
  text-transform: uppercase;
}

.tile svg {
  width: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.action {
  position: sticky;
  bottom: 0;
  margin-top: 24px;
  padding: 12px 0 4px;
  border-top: 1px solid var(--border);
  background: var(--background);
  text-align: center;
}

.action .button {
  display: grid;
  place-content: center;
  margin: 0;
  text-decoration: none;
}

.action p {
  font-size: min(0.875rem, 20px);
}
