import {
  countHiddenUndatedHostels,
  filterHostels,
  getHostelStatus,
  getOpenSpans,
  groupHostelsByVillage,
  isPublicHostel,
  searchHostels,
} from './hostels';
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

describe('hostel filters', () => {
  const date = '2027-03-15';
  const emptyFilter = { query: '', isOpenOnly: false, isPublicOnly: false };
  const hostels: Hostel[] = [
    { ...createHostel('All year', 'Sarria'), openFrom: '01-01', openTo: '12-31' },
    { ...createHostel('Summer', 'Sarria'), openFrom: '05-01', openTo: '10-31', kind: 'municipal' },
    createHostel('Undated', 'Sarria'),
    createHostel('Undated', 'Arzúa'),
  ];

  it('excludes closed and undated hostels when isOpenOnly is set', () => {
    const filter = { ...emptyFilter, isOpenOnly: true };
    expect(listNames(filterHostels(hostels, filter, date))).toEqual(['All year']);
  });

  it('keeps municipal hostels when isPublicOnly is set', () => {
    const filter = { ...emptyFilter, isPublicOnly: true };
    expect(listNames(filterHostels(hostels, filter, date))).toEqual(['Summer']);
  });

  it('counts only the undated hostels that match the query as hidden', () => {
    const filter = { ...emptyFilter, isOpenOnly: true, query: 'sarria' };
    expect(countHiddenUndatedHostels(hostels, filter, date)).toBe(1);
  });
});

describe('getOpenSpans', () => {
  it('covers the whole year from 01-01 to 12-31', () => {
    expect(getOpenSpans('01-01', '12-31')).toEqual([[0, 1]]);
  });

  it('splits a period that crosses New Year', () => {
    expect(getOpenSpans('12-01', '02-29')).toEqual([
      [0, 60 / 366],
      [335 / 366, 1],
    ]);
  });
});
