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
  padding: 0 1rem 3rem;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  border-bottom: 1px solid var(--border);
}

header a {
  display: inline-block;
  padding: 0.75rem 0;
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}

h1 {
  margin: 2rem 0 0.75rem;
  font-size: 1.75rem;
  line-height: 1.2;
}

h1 + p {
  color: var(--muted);
}

h2 {
  margin: 2rem 0 0.5rem;
  font-size: 1.25rem;
  line-height: 1.3;
}

p,
ul {
  margin: 0.5rem 0;
}

ul {
  padding-left: 1.25rem;
}

li + li {
  margin-top: 0.5rem;
}

a {
  color: var(--accent);
}

button,
.button {
  min-height: 3rem;
  margin-top: 1rem;
  padding: 0 1.5rem;
  border: 0;
  border-radius: 0.75rem;
  background: var(--accent);
  color: var(--background);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

h1.success,
h1.danger {
  margin-top: 1rem;
  padding: 2rem 1rem;
  border-radius: 1rem;
  background: var(--accent);
  color: var(--background);
  font-size: 2rem;
  text-align: center;
}

h1.danger {
  background: var(--danger);
}

.card {
  margin-top: 1rem;
  padding: 0.5rem 1rem 0;
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
}

.card h2 {
  margin: 0;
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
  grid-template-columns: auto 1fr;
  gap: 0.5rem 1rem;
  padding-top: 1rem;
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
  margin: 1rem 0 -0.75rem;
  border-radius: 1rem;
  background: var(--accent-tint);
  object-fit: cover;
}

.notice {
  color: var(--danger);
  font-weight: 600;
}

.facts {
  margin-top: 1rem;
  padding: 0 1rem;
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
}

.facts li {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin: 0;
  padding: 0.75rem 0;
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
  text-decoration: none;
}

.tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 3rem;
  height: 3rem;
  border-radius: 0.75rem;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.1;
  text-align: center;
}

.tile small {
  font-size: 0.6875rem;
  text-transform: uppercase;
}

.tile svg {
  width: 1.5rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.action {
  position: sticky;
  bottom: 0;
  margin-top: 1.5rem;
  padding: 0.75rem 0 0.25rem;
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
  font-size: 0.875rem;
}
