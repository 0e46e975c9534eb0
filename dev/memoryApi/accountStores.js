function deleteExpired(records, now, deleteRecord) {
  for (const [key, { expiresAt }] of records) {
    if (expiresAt <= now) deleteRecord(key);
  }
}

export function createUserStore({ tables }) {
  const findAccount = (email) =>
    [...tables.accounts.values()].find(({ user }) => user.email === email);

  return {
    findAccount: async (email) => findAccount(email),

    async insertUser({ passwordHash, ...user }) {
      if (findAccount(user.email)) return undefined;
      tables.accounts.set(user.id, { user, passwordHash });
      return user;
    },

    async updateUser(userId, changes) {
      const account = tables.accounts.get(userId);
      account.user = { ...account.user, ...changes };
      return account.user;
    },
  };
}

export function createSessionStore({ tables, notify }) {
  function deleteSession(sessionId) {
    tables.sessions.delete(sessionId);
    notify({ type: "session.ended", sessionId });
  }

  function listMemberships(userId) {
    return [...tables.workspaces.values()]
      .filter(({ rolesByUserId }) => rolesByUserId.has(userId))
      .sort((first, second) => first.name.localeCompare(second.name))
      .map(({ id, name, rolesByUserId }) => ({
        workspaceId: id,
        workspaceName: name,
        role: rolesByUserId.get(userId),
      }));
  }

  return {
    async insertSession(session) {
      tables.sessions.set(session.id, session);
    },

    async findSession(id) {
      if (!tables.sessions.has(id)) return undefined;
      const { userId, expiresAt } = tables.sessions.get(id);
      const { user } = tables.accounts.get(userId);
      return { id, expiresAt, user, memberships: listMemberships(userId) };
    },

    async extendSession(id, expiresAt) {
      if (tables.sessions.has(id))
        tables.sessions.get(id).expiresAt = expiresAt;
    },

    deleteSession: async (id) => deleteSession(id),

    async deleteUserSessions(userId) {
      for (const session of tables.sessions.values()) {
        if (session.userId === userId) deleteSession(session.id);
      }
    },

    deleteExpired: async (now) =>
      deleteExpired(tables.sessions, now, deleteSession),
  };
}

export function createChallengeStore({ tables: { challenges } }) {
  return {
    async replaceChallenge(challenge) {
      for (const { id, userId } of challenges.values()) {
        if (userId === challenge.userId) challenges.delete(id);
      }
      challenges.set(challenge.id, { ...challenge, attemptCount: 0 });
    },

    async recordAttempt(id) {
      const challenge = challenges.get(id);
      if (!challenge) return undefined;
      challenge.attemptCount += 1;
      return { ...challenge };
    },

    deleteChallenge: async (id) => challenges.delete(id),
  };
}

export function createRateLimitStore({ tables: { counters } }) {
  function findCounter({ key, now }) {
    const counter = counters.get(key);
    return counter?.expiresAt > now ? counter : undefined;
  }

  return {
    findCounter: async (query) => findCounter(query),

    async incrementCounter({ key, now, expiresAt }) {
      const counter = findCounter({ key, now }) ?? { count: 0, expiresAt };
      counters.set(key, { ...counter, count: counter.count + 1 });
      return counters.get(key);
    },

    deleteExpired: async (now) =>
      deleteExpired(counters, now, (key) => counters.delete(key)),
  };
}
