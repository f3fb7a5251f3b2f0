import { getHostelStatus, groupHostelsByVillage, isPublicHostel, searchHostels } from './hostels';
import type { Hostel } from './route';

function createHostel(name: string, villageName: string | null, kmAlong = 0): Hostel {
  return {
    id: name,
    stageId: 'frances-1',
    name,
    kind: null,
    villageName,
    lon: -7.6,
    lat: 42.8,
    kmAlong,
    beds: null,
    priceEur: null,
    isDonation: false,
    openFrom: null,
    openTo: null,
    phone: null,
    web: null,
    checkedOn: null,
  };
}

function listNames(hostels: Hostel[]): string[] {
  return hostels.map(({ name }) => name);
}

describe('getHostelStatus', () => {
  it.each([
    ['05-01', '10-31', '2027-03-15', 'closed'],
    ['05-01', '10-31', '2027-04-30', 'closed'],
    ['05-01', '10-31', '2027-05-01', 'open'],
    ['05-01', '10-31', '2027-10-31', 'open'],
    ['05-01', '10-31', '2027-11-01', 'closed'],
    ['03-01', '01-06', '2027-03-01', 'open'],
    ['03-01', '01-06', '2027-12-31', 'open'],
    ['03-01', '01-06', '2028-01-06', 'open'],
    ['03-01', '01-06', '2028-01-07', 'closed'],
    ['03-01', '01-06', '2028-02-29', 'closed'],
    ['01-01', '12-31', '2028-02-29', 'open'],
    ['07-25', '07-25', '2027-07-25', 'open'],
    ['07-25', '07-25', '2027-07-26', 'closed'],
    [null, null, '2027-07-01', 'unknown'],
    ['05-01', null, '2027-07-01', 'unknown'],
    [null, '10-31', '2027-12-01', 'unknown'],
  ])('from %s to %s, on %s is %s', (openFrom, openTo, localDate, expected) => {
    expect(getHostelStatus({ openFrom, openTo }, localDate)).toBe(expected);
  });
});

describe('isPublicHostel', () => {
  it.each([
    ['municipal', true],
    ['parish', false],
    ['association', false],
    ['private', false],
    [null, false],
  ] as const)('for kind %s returns %s', (kind, expected) => {
    expect(isPublicHostel({ kind })).toBe(expected);
  });
});

describe('searchHostels', () => {
  const hostels = [
    createHostel('Casa Cruz', 'Portomarín'),
    createHostel('Casa Miño', null),
    createHostel("Gîte d'étape", 'Conques'),
  ];

  it.each([
    ['portomarin', ['Casa Cruz']],
    ['PORTOMARÍN', ['Casa Cruz']],
    ['mino', ['Casa Miño']],
    [' casa ', ['Casa Cruz', 'Casa Miño']],
    ['porto casa', ['Casa Cruz']],
    ['d’etape', ["Gîte d'étape"]],
    ['', ['Casa Cruz', 'Casa Miño', "Gîte d'étape"]],
    ['null', []],
    ['.*', []],
  ])('for "%s" returns %j', (query, expected) => {
    expect(listNames(searchHostels(hostels, query))).toEqual(expected);
  });
});

describe('groupHostelsByVillage', () => {
  function listGroupedNames(hostels: Hostel[]): string[][] {
    return groupHostelsByVillage(hostels).map((group) => listNames(group.hostels));
  }

  it('names and positions a group after its first hostel', () => {
    const hostels = [createHostel('A', 'Sarria', 651), createHostel('B', 'Sarria', 652)];

    expect(groupHostelsByVillage(hostels)).toEqual([
      { villageName: 'Sarria', kmAlong: 651, hostels },
    ]);
  });

  it('keeps a village in one group when a hostel of another village lies in between', () => {
    const hostels = [
      createHostel('A', 'Sarria', 651),
      createHostel('B', 'Vigo de Sarria', 651.2),
      createHostel('C', 'Sarria', 652),
    ];

    expect(listGroupedNames(hostels)).toEqual([['A', 'C'], ['B']]);
  });

  it.each(['Outeiro', null])('separates distant hostels whose village name is %s', (name) => {
    const hostels = [createHostel('A', name, 10), createHostel('B', name, 90)];

    expect(listGroupedNames(hostels)).toEqual([['A'], ['B']]);
  });
});
