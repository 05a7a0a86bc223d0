/** In pixels. Style sheets read them as `--site-sidebar-width` and so on. */
export const SITE_SIZES = {
  sidebarWidth: 204,
  sectionListWidth: 188,
  sideColumnWidth: 272,
  previewColumnWidth: 384,
  minPageWidth: 1120,
  maxContentWidth: 1440,
  entryCardWidth: 400,
  searchFieldWidth: 280,
  dropdownHeight: 320,
  messageWidth: 380,
  meterColumnWidth: 132,
  stateIconSize: 56,
  conflictTextHeight: 130,
  logoSize: 32,
} as const;
