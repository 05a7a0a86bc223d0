/** What the `admin` function writes into the page of the editors' site, as the `data-` attributes of its root element. */
export interface SitePageSettings {
  firebaseApiKey: string;
  /** The Content-Security-Policy nonce for `<style>` elements. */
  nonce: string;
}

export const SITE_ROOT_ELEMENT_ID = 'root';
