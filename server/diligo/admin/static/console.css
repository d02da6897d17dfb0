/* Diligo's colours, from LOOK.md, over the Tabler theme. */
:root[data-bs-theme] {
  --tblr-font-sans-serif:
    system-ui, 'PingFang SC', 'Microsoft YaHei', 'Noto Sans CJK SC', sans-serif;
  --tblr-primary: #17335c;
  --tblr-primary-rgb: 23, 51, 92;
  --tblr-body-bg: #f5f3ee;
  --tblr-body-color: #0b1b32;
  --tblr-secondary: #59616d;
}

aside.navbar-vertical {
  background: #0b1b32;
}

aside.navbar-vertical .nav-item.active {
  --tblr-navbar-active-border-color: #d4af37;
}

.brand-link:hover {
  text-decoration: none;
}

.console-brand {
  display: inline-flex;
  gap: 0.6rem;
  align-items: center;
  font-size: 1.05rem;
}

aside .console-brand {
  color: #f3f5fa;
}

.console-brand img {
  width: 2rem;
  border-radius: 0.45rem;
}

.console-image {
  max-width: min(100%, 32rem);
  max-height: 32rem;
  border: 1px solid var(--tblr-border-color);
  border-radius: var(--tblr-border-radius);
}

td[data-label='Attribute'] {
  width: 12rem;
}

td[data-label='Value'] {
  overflow-wrap: anywhere;
}

/* Long texts wrap, so that a list fits a laptop's screen. The library sets max-width inline. */
td:is(
    [data-column^='title_'],
    [data-column$='_name'],
    [data-column='speaker'],
    [data-column='text'],
    [data-column='counts'],
    [data-column='error'],
    [data-column='reason'],
    [data-column='cells']
  )
  .text-truncate {
  display: -webkit-box !important;
  min-width: 5em;
  white-space: normal;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
