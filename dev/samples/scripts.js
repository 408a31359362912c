// Every person, company and figure here is made up.
export const WOMAN = 'en_US-ljspeech-medium';
export const MAN = 'en_US-john-medium';

/** Words, or `[hertz, seconds]` for a tone, where 0 Hz is a rest. */
export const PROMPT_SCRIPTS = {
  announcement: [[1400, 0.3], [0, 0.15], 'This call is being recorded.'],
  warning: [
    [1800, 0.15],
    [0, 0.1],
    [1800, 0.15],
    [0, 0.1],
    [1800, 0.15],
  ],
  greeting: [
    [0, 0.4],
    'The person you called is not available. Please leave a message after the tone.',
    [0, 0.3],
    [1000, 0.4],
  ],
  mailboxFull: [
    [0, 0.4],
    'The person you called is not available, and their mailbox is full. Please call again later.',
    [0, 0.3],
  ],
  unavailable: [[0, 0.4], 'The number you called is unavailable.', [0, 0.3]],
};

export const MONOLOGUE_SCRIPTS = [
  {
    id: 'contract-changes',
    title: 'A client, about a contract',
    voice: WOMAN,
    text: 'Hello, this is Laura from Harbor Legal. I read the contract last night, and we can agree to almost all of it. We would like the payment moved to the first of March, and thirty days of notice instead of sixty. If that works for you, send me the new draft and I will sign it on Friday.',
  },
  {
    id: 'delivery-date',
    title: 'A supplier, about a delivery',
    voice: MAN,
    text: 'Good morning, this is Daniel at the warehouse. Your order left this morning, and it should reach you on Tuesday before noon. We kept the price that we agreed on, so there is no charge for shipping. Please make sure that someone is there to sign for it.',
  },
  {
    id: 'claim-approved',
    title: 'An insurer, about a claim',
    voice: WOMAN,
    text: 'Good afternoon, I am calling about your claim for the water damage in your office. I have good news. We approved the full amount of four thousand dollars, and you should see the money within five business days. You do not need to send us anything else.',
  },
  {
    id: 'site-report',
    title: 'A builder, for about a minute',
    voice: MAN,
    text: 'Hello, this is Martin, calling from the building site on River Street. I wanted to bring you up to date before the weekend. The inspector came this morning and approved the foundation, so we can start on the walls on Monday. The windows are another matter. The factory says that they will be two weeks late, and I do not want the crew standing around. My plan is to finish the roof first and come back to the windows in April. That keeps us on schedule and costs you nothing extra. There is one thing that I need from you. The architect drew the kitchen with an island, but your last letter asked for a long counter. Please choose one by Wednesday, because the plumber has to know where the pipes will go. So far we have spent a little less than the budget. I will send you the figures and some photographs tonight. If you would like to see it for yourself, come by on Thursday morning, and bring a good pair of boots.',
  },
];

export const CONVERSATION_SCRIPTS = [
  {
    id: 'lease-renewal',
    title: 'Lease renewal',
    direction: 'inbound',
    voices: {them: WOMAN, me: MAN},
    turns: [
      [
        'them',
        'Good morning. I spoke to the landlord, and he will renew the lease for three more years.',
      ],
      ['me', 'That is good news. Does the rent stay the same?'],
      [
        'them',
        'It goes up two percent in the second year. In return, he pays for the new roof.',
      ],
      ['me', 'I can accept that, as long as the roof is in writing.'],
      ['them', 'It will be. You will have the papers by Thursday.'],
    ],
  },
  {
    id: 'budget-interview',
    title: 'Interview on the city budget',
    direction: 'outbound',
    voices: {them: MAN, me: WOMAN},
    turns: [
      [
        'me',
        'Thank you for taking my call. Will the library stay open next year?',
      ],
      [
        'them',
        'Yes, and you can quote me on that. No branch will close while I am on the council.',
      ],
      ['me', 'Where will the money come from?'],
      [
        'them',
        'We are putting off the new parking garage. The vote is on the twelfth of February.',
      ],
    ],
  },
  {
    id: 'chair-order',
    title: 'Price for the spring order',
    direction: 'outbound',
    voices: {them: WOMAN, me: MAN},
    turns: [
      [
        'me',
        'I am calling about the spring order. What is your best price for two hundred chairs?',
      ],
      [
        'them',
        'For two hundred, I can do eighty dollars each, with delivery included.',
      ],
      ['me', 'Make it seventy five, and I will pay half of it today.'],
      ['them', 'Agreed. I will send the invoice this afternoon.'],
    ],
  },
  {
    id: 'hearing-moved',
    title: 'New date for the hearing',
    direction: 'inbound',
    voices: {them: MAN, me: WOMAN},
    turns: [
      [
        'them',
        'The court has moved our hearing to the ninth of April, at ten in the morning.',
      ],
      ['me', 'Does that change the deadline for the witness list?'],
      ['them', 'No, the list is still due next Monday.'],
      [
        'me',
        'Then I will call both witnesses today. Thank you for letting me know.',
      ],
    ],
  },
];
