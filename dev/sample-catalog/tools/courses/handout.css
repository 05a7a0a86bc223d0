@page {
  size: A4;
  margin: 0;
}
article {
  --tint: color-mix(in srgb, var(--accent) 5%, white);
  --muted: #55534d;
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  width: 210mm;
  height: 296mm;
  padding: 44px 56px 32px;
  break-after: page;
  overflow: hidden;
  font: 13.5px/20px Inter;
  color: #1c1b1a;
}
header {
  padding-bottom: 10px;
  border-bottom: 3px solid var(--accent);
  color: var(--muted);
}
header small {
  font: 700 11px Inter;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
h1,
h2,
footer b {
  font-family: Fraunces;
  font-weight: 600;
  color: var(--accent);
}
h1 {
  margin: 4px 0 6px;
  font-size: 34px;
  line-height: 40px;
}
h2 {
  margin: 0 0 4px;
  font-size: 18px;
  line-height: 24px;
}
p,
ol,
ul {
  margin: 0 0 6px;
}
ol,
ul {
  padding-left: 20px;
}
blockquote {
  margin: 0;
  padding-left: 12px;
  border-left: 3px solid var(--accent);
  font-weight: 600;
  color: var(--accent);
}
main {
  flex: 1;
}
section {
  display: flow-root;
  margin-top: 8px;
}
section:has(h2),
section:first-child {
  margin-top: 18px;
}
section svg {
  float: right;
  width: 256px;
  margin-left: 24px;
  border-radius: 10px;
}
footer {
  display: flex;
  justify-content: space-between;
  padding-top: 10px;
  font-size: 12px;
  color: var(--muted);
}
label {
  align-self: end;
  font-size: 12.5px;
  font-weight: 600;
  line-height: 17px;
}
label small {
  display: block;
  font-size: 12px;
  font-weight: 400;
  color: var(--muted);
}
.fields {
  display: grid;
  grid: auto auto / auto-flow 1fr;
  gap: 4px 12px;
  margin-top: 6px;
}
.table {
  display: grid;
  gap: 5px 6px;
  align-items: center;
  margin-top: 6px;
}
.option {
  display: flex;
  gap: 10px;
  margin: 5px 0;
}
.input {
  box-sizing: border-box;
  height: calc(var(--line-count) * 18px + 10px);
  border: 1px solid color-mix(in srgb, var(--accent) 60%, white);
  border-radius: 4px;
  background: var(--tint);
}
.checkbox {
  flex: none;
  width: 18px;
  height: 18px;
}
