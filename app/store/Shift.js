import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { fetchProfile, revokeSession, wasErased } from '../services/account.js';
import { createApiClient } from '../services/apiClient.js';
import { migrateStorage } from './format.js';
import { usersWithCopies, wipeCopies } from './leftovers.js';
import { openStore, storePrefix } from './openStore.js';
import { Preferences } from './Preferences.js';
import { takingTurns } from './takingTurns.js';
import { Watched } from './Watched.js';

const PROFILE_KEY = 'tallybay:profile';

/** Holds the screen at which sign-in or onboarding was left. It is dropped whenever the stage changes. */
export const RESUME_KEY = 'tallybay:resume';

const QUERY_DEFAULTS = {
    // Whether the server can be reached is found by asking it.
    queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 2 && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: Infinity } },
};

const storeOf = (profile) => profile?.business && storePrefix(profile.user.id, profile.business.id);

/** How many of a store's changes the server lacks. */
export const unsentCount = (store) => (store ? store.sync.status.waiting + store.sync.status.refused : 0);

/** Who is signed in on this phone, with their API client and their store. It starts without a network. */
export class Shift extends Watched {
    #device;
    #inTurn = takingTurns();
    #stopRemembering = null;
    #profilesAsked = 0;
    #profileShown = 0;

    queryClient = new QueryClient({ defaultOptions: QUERY_DEFAULTS });
    /**
     * `stage` is 'loading', 'signed-out', 'no-business' or 'ready'. `ended` is `{ email, hasUnsent }` after
     * a session was lost, and `{ isErased }` after a deletion.
     */
    state = { stage: 'loading', api: null, profile: null, store: null, ended: null };

    /** @param device what `App` was given, and `newId` */
    constructor(device) {
        super();
        this.#device = device;
        this.preferences = new Preferences(device.storage);
    }

    #become(state) {
        this.state = { profile: null, store: null, ended: null, ...state };
        this.announce();
    }

    #client(token) {
        const api = createApiClient({
            apiUrl: this.#device.apiUrl,
            token,
            onFailure: ({ status }) => {
                if (!token || api !== this.state.api) return;
                if (status === 401) {
                    this.#inTurn(() => api === this.state.api && this.#leave({ isLost: true }));
                }
                // The role or the membership has changed. If this call fails too, the next refusal asks again.
                if (status === 403) this.refreshProfile().catch(() => {});
            },
        });
        return api;
    }

    start = () =>
        this.#inTurn(async () => {
            const { storage, vault } = this.#device;
            await migrateStorage(storage);
            const [token, profile] = await Promise.all([
                vault.read(),
                storage.getItem(PROFILE_KEY),
                this.preferences.load(),
            ]);
            // iOS keeps the keychain after an uninstall, so a token alone is no session.
            if (token && profile) await this.#enter(this.#client(token), JSON.parse(profile));
            else await this.#startSignedOut();
            // Without a network, the next start asks again.
            this.#wipeErasedUsers().catch(() => {});
        });

    async #startSignedOut() {
        await this.#device.storage.removeItem(PROFILE_KEY);
        this.#become({ stage: 'signed-out', api: this.#client() });
    }

    /** Someone who left unsent work here may since have been erased, with no session left to say so. */
    async #wipeErasedUsers() {
        for (const userId of await usersWithCopies(this.#device)) {
            if (userId === this.state.profile?.user.id || !(await wasErased(this.#client(), userId))) {
                continue;
            }
            await this.#inTurn(() => wipeCopies(this.#device, userId));
        }
    }

    async #enter(api, profile) {
        const isSameStore = api === this.state.api && storeOf(profile) === storeOf(this.state.profile);
        if (!isSameStore) await this.#closeStore();
        const store = this.state.store ?? (profile.business && (await this.#openStore(api, profile)));
        this.#become({ stage: store ? 'ready' : 'no-business', api, profile, store });
        // If this is cut off, the next refresh does it again.
        store?.dropErased(profile.business.erasureCount).catch(() => {});
    }

    async #openStore(api, profile) {
        const { storage, files, newId, crashReporter } = this.#device;
        // Queries with `meta.remember` show their last answer when offline.
        const [stopRemembering, remembered] = persistQueryClient({
            queryClient: this.queryClient,
            persister: createAsyncStoragePersister({
                storage,
                key: `${storeOf(profile)}/answers`,
                throttleTime: 0,
            }),
            maxAge: Infinity,
            dehydrateOptions: {
                shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.remember && state.data),
            },
        });
        this.#stopRemembering = stopRemembering;
        const opening = openStore({
            storage,
            files,
            api,
            newId,
            userId: profile.user.id,
            businessId: profile.business.id,
            onProfileChange: () => this.refreshProfile().catch(() => {}),
            reportCrash: crashReporter.report,
        });
        return (await Promise.all([opening, remembered]))[0];
    }

    /** Work that the server lacks stays on the phone for its owner; everything else is wiped. */
    async #closeStore({ keep } = {}) {
        const { store, profile } = this.state;
        if (!store) return;
        this.#become({ stage: 'loading', api: this.state.api });
        this.#stopRemembering();
        this.queryClient.clear();
        await store.close();
        const { storage, crashReporter } = this.#device;
        // A disk that fails here must not leave the user on the launch screen.
        if (!keep && !unsentCount(store)) await store.wipe().catch(crashReporter.report);
        await storage.removeItem(`${storeOf(profile)}/answers`).catch(crashReporter.report);
    }

    async #leave({ isLost = false, erase = false }) {
        const { storage, vault } = this.#device;
        const { user } = this.state.profile;
        const api = this.#client();
        const isErased = erase || (isLost && (await wasErased(api, user.id).catch(() => false)));
        const lost = isLost ? { email: user.email, hasUnsent: unsentCount(this.state.store) > 0 } : null;
        await vault.clear();
        await this.#closeStore({ keep: isLost });
        if (isErased) await wipeCopies(this.#device, user.id);
        await storage.multiRemove([PROFILE_KEY, RESUME_KEY]);
        this.#become({ stage: 'signed-out', api, ended: isErased ? { isErased } : lost });
    }

    signIn = async (token) => {
        const api = this.#client(token);
        const profile = await fetchProfile(api);
        await this.#inTurn(async () => {
            const { storage, vault } = this.#device;
            // In this order, a crash never pairs one user's token with another's profile.
            await vault.clear();
            await storage.removeItem(RESUME_KEY);
            await storage.setItem(PROFILE_KEY, JSON.stringify(profile));
            await vault.write(token);
            await this.#enter(api, profile);
        });
    };

    /** Asks the server who the user is now, and follows a change of role or business. */
    refreshProfile = async () => {
        const { api } = this.state;
        const asked = (this.#profilesAsked += 1);
        const profile = await fetchProfile(api);
        await this.#inTurn(async () => {
            if (api !== this.state.api || asked < this.#profileShown) return;
            this.#profileShown = asked;
            const { storage } = this.#device;
            if (profile.business && !this.state.store) await storage.removeItem(RESUME_KEY);
            await storage.setItem(PROFILE_KEY, JSON.stringify(profile));
            await this.#enter(api, profile);
        });
    };

    /** With `erase`, all that the phone holds for this user goes, sent or not. */
    signOut = ({ erase } = {}) => {
        const { api } = this.state;
        return this.#inTurn(async () => {
            if (api !== this.state.api) return;
            await this.#leave({ erase });
            // Signing out works offline too; the token is then only gone from the phone.
            revokeSession(api).catch(() => {});
        });
    };

    end = () => this.#inTurn(() => this.state.store?.close());
}
