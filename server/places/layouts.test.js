import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layoutOf } from './layouts.js';

const layoutFor = (header, chosen) => layoutOf(`${header},위도,경도`.split(','), chosen);

test("a list's own name column is found among districts, bodies and classes", () => {
  for (const header of [
    '«시장명»,시장유형,소재지도로명주소',
    '«관광지명»,관광지구분,소재지도로명주소,관리기관명,제공기관명',
    '시도명,시군구명,읍면동명,«해수욕장 명»,도로명,상세설명',
    '운영기관명,대표자명,«체육시설명»,시설유형명',
    '«야영(캠핑)장명»,관리부서명,영문명',
    'city_name,«Venue Name»,operator_name',
    '«박물관 이름»,자치구명',
  ]) {
    const { nameHeading, faults } = layoutFor(header.replace(/[«»]/g, ''));
    assert.deepEqual([nameHeading, faults], [header.match(/«(.*)»/)[1], []]);
  }
});

test('where that is unclear, the candidates and the option are named, and the option settles it', () => {
  const header = '시장명,점포명,시도명';
  assert.match(layoutFor(header).faults[0], /\(시장명, 점포명\).*--name-column/);
  assert.match(layoutFor('시도명,관리기관명').faults[0], /no column for name.*--name-column/);
  assert.equal(layoutFor(header, ' 점포명').columns.name, 1);
  assert.match(layoutFor(header, '가게').faults[0], /no column headed "가게"/);
});
