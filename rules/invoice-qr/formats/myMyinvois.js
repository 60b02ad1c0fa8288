const PAGE = /^(preprod\.)?myinvois\.hasil\.gov\.my\/[^/]+\/share\/[^/]+$/;

export const myMyinvois = {
    id: 'my-myinvois',
    country: 'Malaysia',
    read: ({ link }) => (PAGE.test(link.page) ? {} : null),
};
