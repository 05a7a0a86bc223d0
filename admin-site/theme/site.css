@import '@fontsource/fraunces/600.css';
@import '@fontsource/inter/400.css';
@import '@fontsource/inter/500.css';
@import '@fontsource/inter/600.css';
@import '@fontsource/inter/700.css';
@import '@fontsource/literata/400.css';

/* A layer gives Mantine's rules a lower precedence than the site's, whatever their order and specificity. */
@import '@mantine/core/styles.layer.css';
@import '@mantine/dropzone/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';

/* A focused field scrolls clear of a form's sticky bar. */
html {
  scroll-padding-bottom: 96px;
}

body {
  background: var(--site-page-fill);
  overflow-wrap: break-word;
}

a:focus-visible {
  outline: 2px solid var(--site-accent);
  outline-offset: 2px;
}

.tabler-icon {
  flex-shrink: 0;
  stroke-width: 1.6;
}
