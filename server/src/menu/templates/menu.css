:root {
  --accent: #e65c00;
  --primary: #bf4c00;
  --primary-dark: #a34100;
  --primary-tint: #fff0e6;
  --background: #f8f9fa;
  --surface: #fff;
  --text: #1a1a1a;
  --text-secondary: #666;
  --divider: #f0f0f0;
  --border: #e0e0e0;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #c62828;
  --danger-tint: #ffebee;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.125rem;
  line-height: 1.35;
}
h3 {
  font-size: 1.25rem;
  line-height: 1.3;
  letter-spacing: -0.01em;
}
h4,
.overline {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h4 {
  margin-top: 16px;
  color: var(--text-secondary);
}
ul {
  list-style: none;
}

header {
  background: var(--primary);
  color: var(--surface);
  border-radius: 0 0 24px 24px;
}
.header-content,
.menu {
  display: grid;
  max-width: 640px;
  margin: 0 auto;
  padding: 16px;
}
.header-content {
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 4px 12px;
  padding: 12px 16px 24px;
}
header h1 {
  grid-column: 1 / -1;
}
header a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 30px;
  background: var(--surface);
  color: var(--primary-dark);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
header a:active,
.chips label:active {
  opacity: 0.75;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.menu,
.sidebar,
.dishes {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}
.menu {
  gap: 24px;
}
.card {
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 4px rgba(0, 0, 0, 0.05);
}
.detail {
  color: var(--text-secondary);
  font-size: 0.875rem;
  line-height: 1.45;
}
.description {
  margin-top: 4px;
  color: var(--text-secondary);
  white-space: pre-line;
}

.warning-icon {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  border: 0.125rem solid;
  border-radius: 50%;
  font-size: 0.75rem;
  font-weight: 800;
  line-height: 0.875rem;
  text-align: center;
}
.warning-icon::before {
  content: '!';
}

.notice {
  display: flex;
  align-items: baseline;
  gap: 8px;
  padding: 12px;
  border-radius: 16px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.875rem;
  line-height: 1.45;
}
.notice strong {
  display: block;
}

/* Without :has(), ticking would mark no dish, so the filter is not shown. */
.filter {
  display: none;
}
@supports selector(:has(*)) {
  .filter {
    display: block;
  }
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 12px;
}
.chips label {
  display: flex;
  flex-grow: 1;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}
.chips input {
  width: 1rem;
  height: 1rem;
  accent-color: var(--danger);
}
.chips label:has(:checked) {
  border-color: var(--danger);
  background: var(--danger-tint);
  color: var(--danger);
}
.filter-warning {
  display: none;
  margin-top: 12px;
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}
.filter:has(:checked) .filter-warning {
  display: block;
}

.dish {
  display: flex;
  flex-direction: column;
  border-color: var(--dish-outline, var(--divider));
  box-shadow:
    0 0 0 1px var(--dish-outline, transparent),
    0 2px 4px rgba(0, 0, 0, 0.05);
}
/* This overrides the hidden attribute, which keeps the mark out of views that drop styles. */
.match {
  display: var(--match-display, none);
  order: -1;
  align-items: center;
  gap: 8px;
  margin: -17px -17px 12px;
  padding: 8px 16px;
  border-radius: 16px 16px 0 0;
  background: var(--danger);
  color: var(--surface);
  font-size: 0.875rem;
  font-weight: 700;
}
.allergens {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 6px;
}
.allergen {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 4px 12px;
  border-radius: 12px;
  background: var(--label-background, var(--primary-tint));
  color: var(--label-color, var(--primary-dark));
  font-size: 0.9375rem;
  font-weight: 700;
}
.allergen .warning-icon {
  display: var(--label-icon-display, none);
}
.undeclared {
  background: var(--divider);
  color: var(--text-secondary);
  font-weight: 600;
}
.ingredients li {
  padding-top: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.ingredients li + li {
  margin-top: 8px;
  border-top: 1px solid var(--divider);
}
.ingredients p {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 12px;
}
.ingredients strong {
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 600;
}

footer {
  padding: 8px 16px 40px;
  text-align: center;
}

.unavailable {
  width: calc(100% - 32px);
  max-width: 420px;
  margin: 12vh auto;
  padding: 32px 24px;
  text-align: center;
}
.unavailable svg {
  width: 88px;
  padding: 20px;
  border-radius: 24px;
  background: var(--primary-tint);
  fill: none;
  stroke: var(--accent);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.unavailable h1 {
  margin-top: 12px;
  font-size: 1.5rem;
}
.unavailable div {
  margin-top: 20px;
  padding-top: 20px;
  border-top: 1px solid var(--divider);
}

@media (min-width: 900px) {
  h1 {
    font-size: 2.5rem;
  }
  .header-content,
  .menu {
    max-width: 1040px;
    padding: 24px;
  }
  .menu {
    grid-template-columns: 360px minmax(0, 1fr);
    align-items: start;
  }
  .ingredients li {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    gap: 0 12px;
  }
}
@media (min-width: 900px) and (min-height: 680px) {
  .sidebar {
    position: sticky;
    top: 24px;
  }
}
@media print {
  .filter,
  header a {
    display: none;
  }
  .dish {
    break-inside: avoid;
  }
}
