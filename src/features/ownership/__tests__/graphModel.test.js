import {
  COMPANY_PARTY,
  createNeighborhood,
} from '../../../testing/companyFixtures';
import { layOutGraph } from '../graphLayout';
import { buildGraph, getSectionKey } from '../graphModel';
import { createHolders, HOLDERS, PARENT } from './fixtures';

function buildHolderGraph(...neighborhoods) {
  const mapByKey = getEntry => Object.fromEntries(neighborhoods.map(getEntry));
  return buildGraph(
    COMPANY_PARTY,
    mapByKey(neighborhood => [neighborhood.centerId, neighborhood]),
    mapByKey(({ centerId }) => [getSectionKey(centerId, 'holders'), 4]),
  );
}

test('200 shareholders become four nodes and a group', () => {
  const holders = createHolders(...Array(200).fill('0.5'));
  const { nodes } = buildHolderGraph(createNeighborhood({ holders }));
  expect(nodes).toHaveLength(6);
  expect(nodes[5].group).toMatchObject({ count: 196, shareRatio: '98' });
});

test('a group with an unknown stake has no total', () => {
  const holders = createHolders('20', '20', '20', '20', '5', null);
  const { edges } = buildHolderGraph(createNeighborhood({ holders }));
  expect(edges.at(-1).relation).toBeNull();
});

test('a cross-holding has one node a company and an edge in each direction', () => {
  const { nodes, edges } = layOutGraph(
    buildHolderGraph(
      createNeighborhood({ holders: [[PARENT, '40']] }),
      createNeighborhood({ center: PARENT, holders: [[COMPANY_PARTY, '30']] }),
    ),
  );
  expect(nodes).toHaveLength(2);
  expect(edges.map(({ direction }) => direction).sort()).toEqual([-1, 1]);
});

test("a company's stake in itself is a separate holder node", () => {
  const { nodes, edges } = buildHolderGraph(
    createNeighborhood({ holders: [[COMPANY_PARTY, '5']] }),
  );
  expect(edges).toMatchObject([
    { sourceId: nodes[1].id, targetId: COMPANY_PARTY.id },
  ]);
});

test('holders are positioned above the company', () => {
  const [root, ...holders] = layOutGraph(
    buildHolderGraph(createNeighborhood({ holders: HOLDERS })),
  ).nodes;
  expect(holders.map(({ frame }) => frame.y < root.frame.y)).toEqual([
    true,
    true,
  ]);
});
