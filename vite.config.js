import {join} from 'node:path';
import {defineConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';
import {VitePWA} from 'vite-plugin-pwa';
import {smallFonts} from './web/plugins/fonts.js';
import {reactNative} from './web/plugins/reactNative.js';

const web = join(import.meta.dirname, 'web');

const icon = (name, size, purpose) => ({
  src: `/${name}-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

export default defineConfig(({mode}) => ({
  root: web,
  build: {
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {checks: {pluginTimings: false}},
  },
  plugins: [
    reactNative({shims: join(web, 'shims')}),
    smallFonts({source: join(import.meta.dirname, 'src')}),
    VitePWA({
      injectRegister: false,
      registerType: 'autoUpdate',
      manifest: {
        name: 'Saidso',
        short_name: 'Saidso',
        description: 'Your phone calls, recorded and transcribed.',
        start_url: '/app',
        theme_color: '#000000',
        background_color: '#000000',
        icons: [
          icon('icon', 192),
          icon('icon', 512),
          icon('icon-maskable', 512, 'maskable'),
        ],
      },
      workbox: {
        clientsClaim: true,
        skipWaiting: true,
        globPatterns: ['**/*.{html,js,css,woff2,svg}'],
        // Every other path belongs to the API, such as a ZIP being downloaded.
        navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
      },
    }),
    mode === 'production' && compression({include: /assets\/.*\.(js|css)$/}),
  ],
}));
