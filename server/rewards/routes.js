// Rewards, which admins offer, and redemptions, which people ask for and admins decide.
import { z } from 'zod';
import { LIMITS } from '#rules/limits';
import { refusal } from '../errors.js';
import { page, pageQuery } from '../http/paging.js';
import { id, idParams, text } from '../http/shapes.js';
import { createReward, editReward, listRewards, reward } from './catalogue.js';
import { listRedemptions, redemption } from './lists.js';
import { decideRedemption, redeem } from './redemptions.js';

const rewardFields = z.object({
  title: text(LIMITS.nameCharacters),
  cost: z.number(),
  stock: z.number().nullish(),
  active: z.boolean().optional(),
});

const listQuery = z.object({ ...pageQuery(50), all: z.stringbool().default(false) });

const allOnlyForAdmins = (list) => (context) => {
  if (context.query.all && context.me.role !== 'admin') throw refusal('forbidden');
  return list(context);
};

export default [
  {
    method: 'GET',
    url: '/rewards',
    summary: 'The rewards on offer, cheapest first; with `all`, for admins, the withdrawn ones too',
    query: listQuery,
    response: page(reward),
    handler: allOnlyForAdmins(listRewards),
  },
  {
    method: 'POST',
    url: '/rewards',
    summary: 'Add a reward',
    access: ['admin'],
    body: rewardFields,
    response: reward,
    handler: createReward,
  },
  {
    method: 'PATCH',
    url: '/rewards/:id',
    summary: 'Change a reward, or withdraw it with `active: false`',
    access: ['admin'],
    params: idParams,
    body: rewardFields.partial(),
    response: reward,
    handler: editReward,
  },
  {
    method: 'GET',
    url: '/redemptions',
    summary: "The caller's redemptions, newest first; with `all`, for admins, everyone's",
    query: listQuery.extend({ status: redemption.shape.status.optional() }),
    response: page(redemption.extend({ userName: z.string().optional(), userEmail: z.string().optional() })),
    handler: allOnlyForAdmins(listRedemptions),
  },
  {
    method: 'POST',
    url: '/redemptions',
    summary: 'Redeem a reward, which holds its points and one of its stock',
    body: z.object({
      rewardId: id,
      cost: z.int().optional().describe('The cost that the person agreed to. Any other is refused'),
    }),
    response: redemption,
    handler: redeem,
  },
  {
    method: 'PATCH',
    url: '/redemptions/:id',
    summary: 'Approve, fulfil or reject a redemption',
    access: ['admin'],
    params: idParams,
    body: redemption.pick({ status: true }),
    response: redemption,
    handler: decideRedemption,
  },
];
