"""The cities, regions and islands that users type instead of a country's name."""

DESTINATION_NAMES_BY_COUNTRY = {
    "AE": "Abu Dhabi",
    "AR": "Buenos Aires, Patagonia",
    "AT": "Innsbruck, Salzburg, Vienna",
    "AU": "Adelaide, Brisbane, Melbourne, Perth, Sydney, Tasmania",
    "BE": "Bruges, Brussels",
    "BR": "Rio de Janeiro, São Paulo",
    "CA": "Banff, Calgary, Montreal, Quebec, Toronto, Vancouver, Whistler",
    "CH": "Geneva, Interlaken, Lucerne, Zermatt, Zurich",
    "CI": "Ivory Coast",
    "CK": "Aitutaki, Cooks, Rarotonga",
    "CL": "Patagonia, Santiago",
    "CN": "Beijing, Chengdu, Guangzhou, Shanghai, Shenzhen, Tibet, Xian",
    "CO": "Bogotá, Cartagena, Medellín",
    "CU": "Havana",
    "CV": "Cabo Verde",
    "CZ": "Prague",
    "DE": "Berlin, Frankfurt, Hamburg, Munich",
    "DK": "Copenhagen",
    "EC": "Galápagos, Quito",
    "EG": "Cairo, Luxor",
    "ES": "Barcelona, Canary Islands, Ibiza, Madrid, Majorca, Mallorca, Seville, Tenerife",
    "FI": "Helsinki, Lapland",
    "FJ": "Coral Coast, Denarau, Mamanuca, Nadi, Suva, Yasawa",
    "FR": "Bordeaux, Chamonix, Lyon, Marseille, Nice, Paris, Provence",
    "GB": (
        "Belfast, Edinburgh, Glasgow, Great Britain, Liverpool, London, Manchester, "
        "Northern Ireland"
    ),
    "GR": "Athens, Corfu, Crete, Greek Islands, Mykonos, Santorini",
    "HK": "Honkers, Kowloon",
    "HR": "Dubrovnik, Hvar, Split, Zagreb",
    "HU": "Budapest",
    "ID": (
        "Canggu, Denpasar, Gili Islands, Gili Trawangan, Jakarta, Java, Komodo, Kuta, Legian, "
        "Lombok, Nusa Dua, Nusa Lembongan, Nusa Penida, Sanur, Seminyak, Sumatra, Ubud, Uluwatu, "
        "Yogyakarta"
    ),
    "IE": "Dublin",
    "IL": "Tel Aviv",
    "IN": "Bangalore, Bengaluru, Goa, Jaipur, Kerala, Mumbai, New Delhi",
    "IS": "Reykjavik",
    "IT": (
        "Amalfi Coast, Cinque Terre, Florence, Lake Como, Milan, Naples, Rome, Sardinia, Sicily, "
        "Tuscany, Venice"
    ),
    "JO": "Amman, Petra",
    "JP": (
        "Fuji, Fukuoka, Hakuba, Hiroshima, Hokkaido, Kyoto, Nagano, Nara, Niseko, Nozawa, Okinawa, "
        "Osaka, Sapporo, Tokyo"
    ),
    "KE": "Nairobi",
    "KH": "Angkor Wat, Phnom Penh, Siem Reap",
    "KR": "Busan, Jeju, Seoul",
    "LA": "Luang Prabang, Vientiane",
    "LK": "Colombo",
    "MA": "Casablanca, Marrakech, Marrakesh",
    "MX": "Cancún, Mexico City, Oaxaca, Tulum",
    "MY": "Borneo, KL, Kota Kinabalu, Kuala Lumpur, Langkawi, Penang",
    "NC": "Nouméa",
    "NL": "Amsterdam, Rotterdam",
    "NO": "Bergen, Oslo, Tromsø",
    "NP": "Everest, Kathmandu",
    "NZ": (
        "Aotearoa, Auckland, Christchurch, Dunedin, Milford Sound, North Island, Queenstown, "
        "Rotorua, South Island, Wanaka, Wellington"
    ),
    "PE": "Cusco, Lima, Machu Picchu",
    "PF": "Bora Bora, Moorea, Tahiti",
    "PG": "Kokoda, Moresby",
    "PH": "Boracay, Cebu, El Nido, Manila, Palawan, Siargao",
    "PL": "Kraków, Warsaw",
    "PT": "Algarve, Lisbon, Madeira, Porto",
    "QA": "Doha",
    "SB": "Honiara, Solomons",
    "SE": "Stockholm",
    "SG": "Sentosa, Singas",
    "TH": (
        "Bangkok, Chiang Mai, Khao Lak, Koh Lanta, Koh Phangan, Koh Phi Phi, Koh Samui, Koh Tao, "
        "Krabi, Pattaya, Phuket"
    ),
    "TL": "Dili, East Timor",
    "TR": "Antalya, Cappadocia, Gallipoli, Istanbul",
    "TW": "Taipei",
    "TZ": "Kilimanjaro, Serengeti, Zanzibar",
    "US": (
        "Alaska, Boston, California, Chicago, Florida, Hawaii, Honolulu, LA, Las Vegas, "
        "Los Angeles, Maui, Miami, New York City, NYC, Oahu, Orlando, San Francisco, Seattle, "
        "Texas, Waikiki"
    ),
    "VN": (
        "Da Nang, Danang, Ha Long, Halong Bay, Hanoi, HCMC, Ho Chi Minh City, Hoi An, Nha Trang, "
        "Phu Quoc, Saigon, Sapa"
    ),
    "VU": "Vila",
    "WS": "Apia",
    "ZA": "Cape Town, Johannesburg, Kruger",
}
