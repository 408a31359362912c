import fc from 'fast-check';
import {tagKey} from '#contract';
import tagEdits, {
  tagEditQueued,
  tagEditSettled,
} from '../../src/stores/slices/tagEdits';
import {groupCallers} from '../../src/utils/archive/callerGroups';
import {
  filtersForm,
  NO_FILTERS,
  toSearchFilters,
} from '../../src/utils/archive/filters';
import {searchLocally} from '../../src/utils/archive/localSearch';
import {
  editRecording,
  editTags,
  enqueue,
} from '../../src/utils/archive/tagEdits';
import {
  buildTimeline,
  fitLevels,
  turnAt,
} from '../../src/utils/archive/timeline';
import {markedRuns} from '../../src/utils/archive/wording';

describe('the queue of tag edits', () => {
  const create = {type: 'create', tagId: 'mine', name: 'Lease'};
  const add = {type: 'add', tagId: 'mine', recordingIds: ['r']};

  test('later edits follow a new tag to the one that the server already had', () => {
    const queued = [create, add].map(tagEditQueued).reduce(tagEdits, undefined);
    const {editId} = queued.queue[0];
    const settled = tagEdits(
      queued,
      tagEditSettled({editId, serverId: 'theirs'}),
    );
    expect(settled.queue).toMatchObject([{type: 'add', tagId: 'theirs'}]);
  });

  test('deleting or renaming an unsent tag cannot reach another device’s tag of that name', () => {
    const drop = {type: 'delete', tagId: 'mine'};
    const rename = {type: 'rename', tagId: 'mine', name: 'Rent'};
    expect(enqueue([create, add], drop)).toEqual([drop]);
    expect(enqueue([create, add], rename)[0]).toEqual({
      ...create,
      name: 'Rent',
    });
  });

  test('any queue replays to what the user saw, and no name collides on the way', () => {
    const start = {
      tags: [{id: 'old', name: 'A', count: 1}],
      recording: {id: 'r', tagIds: ['old']},
    };
    const isTaken = ({tags}, {tagId, name}) =>
      Boolean(name) &&
      tags.some(tag => tag.id !== tagId && tagKey(tag.name) === tagKey(name));
    const apply = ({tags, recording}, edit) => ({
      tags: editTags(tags, edit),
      recording: editRecording(recording, edit),
    });
    const unordered = ({tags, recording}) => [
      new Set(tags),
      new Set(recording.tagIds),
    ];

    function editFor({tags, recording}, [kind, place, name], serial) {
      const tagId = tags[place % tags.length]?.id;
      if (kind === 'create' || !tagId) {
        return {type: 'create', tagId: `new${serial}`, name};
      }
      const toggle = recording.tagIds.includes(tagId) ? 'remove' : 'add';
      return {
        rename: {type: 'rename', tagId, name},
        delete: {type: 'delete', tagId},
        toggle: {type: toggle, tagId, recordingIds: ['r']},
      }[kind];
    }

    const step = fc.tuple(
      fc.constantFrom('create', 'rename', 'delete', 'toggle'),
      fc.nat(5),
      fc.constantFrom('A', 'B', 'C', 'D'),
    );
    fc.assert(
      fc.property(fc.array(step, {maxLength: 25, size: 'max'}), steps => {
        let seen = start;
        let queue = [];
        steps.forEach((chosen, serial) => {
          const edit = editFor(seen, chosen, serial);
          if (!isTaken(seen, edit)) {
            seen = apply(seen, edit);
            queue = enqueue(queue, edit);
          }
        });
        let collided = false;
        const replayed = queue.reduce((server, edit) => {
          collided ||= isTaken(server, edit);
          return apply(server, edit);
        }, start);
        expect([collided, unordered(replayed)]).toEqual([
          false,
          unordered(seen),
        ]);
      }),
      {seed: 32, numRuns: 500},
    );
  });
});

describe('search without a connection', () => {
  const row = (id, more) => ({
    id,
    title: '',
    previewText: null,
    remoteE164: '+13125550147',
    direction: 'inbound',
    voicemail: false,
    startedAt: new Date(2027, 0, 5, 12).toISOString(),
    tagIds: [],
    ...more,
  });
  const rows = [
    row('café', {previewText: 'Meet me at the Café Rouge.', voicemail: true}),
    row('number', {remoteE164: '+14165550123', direction: 'outbound'}),
    row('percent', {
      previewText: 'I am 100% sure of the $1,200.',
      tagIds: ['t'],
    }),
    row('hundred', {
      previewText: 'Send 100 chairs.',
      startedAt: new Date(2027, 0, 4, 23, 59).toISOString(),
    }),
    row('workshop', {title: 'Visite de l’atelier', remoteE164: null}),
    row('opened'),
  ];
  const opened = {
    segments: [
      {speaker: 'me', startSec: 272, text: 'The break clause is fine.'},
    ],
    notes: [{atSec: null, text: 'Ring the surveyor'}],
  };
  const find = search =>
    searchLocally(rows, search, id => (id === 'opened' ? opened : {}));
  const idsOf = search => find(search).map(({id}) => id);

  test.each([
    ['cafe', ['café']],
    ['555-0123', ['number']],
    ['100%', ['percent']],
    ['1200', ['percent']],
    ["l'atelier", ['workshop']],
    ['survey', ['opened']],
    ['"break clause" surveyor', ['opened']],
    ['"clause break"', []],
    ['.*(', []],
  ])('%s finds %j', (query, ids) => {
    expect(idsOf({query})).toEqual(ids);
  });

  test('a hit marks its words and knows its moment', () => {
    const [{hit}] = find({query: 'claus'});
    expect(hit.atSec).toBe(272);
    expect(
      markedRuns(hit)
        .map(({text, marked}) => (marked ? `[${text}]` : text))
        .join(''),
    ).toBe('The break [clause] is fine.');
  });

  test.each([
    [{kind: 'outbound'}, ['number']],
    [{kind: 'voicemail'}, ['café']],
    [{tagId: 't'}, ['percent']],
    [{from: '2027-01-04', to: '2027-01-04'}, ['hundred']],
  ])('the filter %j keeps %j', (filters, ids) => {
    expect(idsOf({filters: toSearchFilters(filters)})).toEqual(ids);
  });
});

describe('a typed day', () => {
  const read = days => filtersForm.safeParse({...NO_FILTERS, ...days});

  test.each([
    '2027-09-25',
    ' 2027/9/25 ',
    '09/25/2027',
    '25.9.2027',
    'Sept. 25th, 2027',
    '25 september 2027',
    '２０２７-０９-２５',
  ])('%j is understood', from => {
    expect(read({from}).data.from).toBe('2027-09-25');
  });

  test.each([
    [{from: '3/4/2027'}, /could be the month/],
    [{from: '2027-02-30'}, /Write it like/],
    [{from: '2027-01-05', to: 'Jan 4, 2027'}, /before the first day/],
  ])('%j is refused with the reason', (days, reason) => {
    expect(read(days).error.issues[0].message).toMatch(reason);
  });
});

test('a contact’s numbers make one group, and withheld callers another', () => {
  const callers = [
    {remoteE164: '+14165550123', count: 2, lastAt: 'Friday'},
    {remoteE164: null, count: 3, lastAt: 'Thursday'},
    {remoteE164: '+14165550124', count: 5, lastAt: 'Monday'},
  ];
  expect(groupCallers(callers, () => 'Harbor Realty')).toMatchObject([
    {
      name: 'Harbor Realty',
      count: 7,
      lastAt: 'Friday',
      numbers: ['+14165550123', '+14165550124'],
    },
    {name: null, count: 3, numbers: [null]},
  ]);
});

test('the timeline puts pauses between turns and bookmarks on the turn being spoken', () => {
  const timeline = buildTimeline({
    segments: [
      {id: 'a', startSec: 3},
      {id: 'b', startSec: 40},
    ],
    pauses: [{startSec: 10, endSec: 39}],
    notes: [{atSec: 41}, {atSec: null}],
  });
  expect(timeline).toEqual([
    {id: 'a', startSec: 3},
    expect.objectContaining({paused: true}),
    {id: 'b', startSec: 40, bookmarked: true},
  ]);
  expect([0, 3, 20, 99].map(seconds => turnAt(timeline, seconds))).toEqual([
    -1, 0, 1, 2,
  ]);
});

test('a narrow waveform keeps the loudest level of each stretch', () => {
  expect(fitLevels([0, 100, 20, 10], 2)).toEqual([1, 0.2]);
  expect(fitLevels([], 2)).toEqual([0, 0]);
});
