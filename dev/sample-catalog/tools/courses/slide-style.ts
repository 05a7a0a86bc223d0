/** The typography that all slides share. 46px on a 1280px slide is about 13px on a phone. */
export const SLIDE_STYLE = `<style>
svg { display: block; font: 600 46px Inter; letter-spacing: -0.01em }
svg .title { font: 600 80px Fraunces; letter-spacing: -0.02em }
svg .figure { font: 600 96px Fraunces }
</style>`;
