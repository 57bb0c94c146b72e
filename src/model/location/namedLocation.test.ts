import {omitLatinRegions} from './namedLocation';

function createMatch(arabicName, region, countryCode) {
  return {location: {arabicName, countryCode}, region, airport: null};
}

function listRegions(...matches) {
  return omitLatinRegions(matches).map(match => match.region);
}

it('keeps an Arabic region and clears a Latin one', () => {
  expect(
    listRegions(
      createMatch('طرابلس', 'شعبية طرابلس', 'LY'),
      createMatch('طرابلس', 'Peloponnese', 'GR'),
    ),
  ).toEqual(['شعبية طرابلس', '']);
});

it('keeps the Latin regions of namesakes in one country', () => {
  expect(
    listRegions(
      createMatch('أورنك آباد', 'Maharashtra', 'IN'),
      createMatch('أورنك آباد', 'Bihar', 'IN'),
    ),
  ).toEqual(['Maharashtra', 'Bihar']);
});
