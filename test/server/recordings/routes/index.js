import {describe} from 'node:test';
import {testAudio} from './audio.js';
import {testEditing} from './editing.js';
import {testExports} from './exports.js';
import {testLists} from './lists.js';
import {testSearch} from './search.js';
import {testTags} from './tags.js';

/** Run on both database engines. */
export function testRoutes(server) {
  describe('lists', () => testLists(server));
  describe('editing', () => testEditing(server));
  describe('tags', () => testTags(server));
  describe('search', () => testSearch(server));
  describe('audio', () => testAudio(server));
  describe('exports', () => testExports(server));
}
